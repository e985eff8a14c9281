"""Planned S-curves, and update histories that follow them."""

from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple

from tilik.projects.rules import (
    COMPLETE_PCT,
    PlanPoint,
    Schedule,
    calculate_planned_pct,
    round_pct,
)

S_CURVE_PCTS = (0, 4, 14, 31, 52, 72, 87, 96, 100)
MAX_UNFINISHED_PCT = Decimal(99)


class ActualPoint(NamedTuple):
    date: date
    actual_pct: Decimal


def build_s_curve(start_date: date, end_date: date) -> list[PlanPoint]:
    segment_count = len(S_CURVE_PCTS) - 1
    return [
        PlanPoint(start_date + (end_date - start_date) * index / segment_count, Decimal(pct))
        for index, pct in enumerate(S_CURVE_PCTS)
    ]


def build_completed_history(
    start_date: date, completion_date: date, interval_days: int
) -> list[ActualPoint]:
    curve = build_s_curve(start_date, completion_date)
    return _sample_curve(curve, completion_date, COMPLETE_PCT, interval_days)


def build_ongoing_history(
    schedule: Schedule, today: date, deviation: Decimal, last_date: date, interval_days: int
) -> list[ActualPoint]:
    """Updates up to `last_date` that leave the project `deviation` points off plan on `today`."""
    last_pct = min(calculate_planned_pct(schedule, today) + deviation, MAX_UNFINISHED_PCT)
    return _sample_curve(schedule, last_date, last_pct, interval_days) if last_pct > 0 else []


def _sample_curve(
    curve: Schedule, last_date: date, last_pct: Decimal, interval_days: int
) -> list[ActualPoint]:
    """Sample `curve`, scaled to reach `last_pct` on `last_date`. The oldest point is first."""
    elapsed_days = (last_date - curve[0].date).days
    dates = [last_date - timedelta(days) for days in range(0, elapsed_days, interval_days)]
    last_planned_pct = calculate_planned_pct(curve, last_date)
    return [
        ActualPoint(day, round_pct(calculate_planned_pct(curve, day) * last_pct / last_planned_pct))
        for day in reversed(dates)
    ]
