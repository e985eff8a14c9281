"""Planned progress and status, as pure functions."""

import datetime as dt
from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum
from typing import NamedTuple

ZERO_PCT = Decimal(0)
COMPLETE_PCT = Decimal(100)
LATE_DEVIATION = Decimal(-10)
NEAR_DEADLINE_DAYS = 14


class ProjectStatus(StrEnum):
    ON_TRACK = "on_track"
    NEAR_DEADLINE = "near_deadline"
    LATE = "late"
    PROBLEMATIC = "problematic"
    COMPLETED = "completed"


class PlanPoint(NamedTuple):
    date: dt.date
    planned_pct: Decimal


# Ordered by date. The last point is 100 on the project's end date.
Schedule = Sequence[PlanPoint]


@dataclass(frozen=True, slots=True)
class Evaluation:
    planned_pct: Decimal
    deviation: Decimal
    status: ProjectStatus


def create_linear_schedule(start_date: dt.date, end_date: dt.date) -> list[PlanPoint]:
    return [PlanPoint(start_date, ZERO_PCT), PlanPoint(end_date, COMPLETE_PCT)]


def round_pct(value: Decimal) -> Decimal:
    return value.quantize(Decimal("0.01"), ROUND_HALF_UP)


def calculate_planned_pct(schedule: Schedule, date: dt.date) -> Decimal:
    next_index = bisect_right(schedule, date, key=lambda point: point.date)
    if next_index == 0:
        return ZERO_PCT
    if next_index == len(schedule):
        return COMPLETE_PCT
    previous, following = schedule[next_index - 1], schedule[next_index]
    rise = following.planned_pct - previous.planned_pct
    elapsed_days = (date - previous.date).days
    total_days = (following.date - previous.date).days
    return round_pct(previous.planned_pct + rise * elapsed_days / total_days)


def evaluate_status(
    schedule: Schedule, actual_pct: Decimal, problem_flag: bool, today: dt.date
) -> Evaluation:
    planned_pct = calculate_planned_pct(schedule, today)
    deviation = actual_pct - planned_pct
    remaining_days = (schedule[-1].date - today).days
    if actual_pct == COMPLETE_PCT:
        status = ProjectStatus.COMPLETED
    elif deviation < LATE_DEVIATION or remaining_days < 0:
        status = ProjectStatus.LATE
    elif problem_flag:
        status = ProjectStatus.PROBLEMATIC
    elif remaining_days <= NEAR_DEADLINE_DAYS:
        status = ProjectStatus.NEAR_DEADLINE
    else:
        status = ProjectStatus.ON_TRACK
    return Evaluation(planned_pct, deviation, status)


def find_planned_date(schedule: Schedule, actual_pct: Decimal) -> dt.date:
    """Return the last date on which `actual_pct` met the plan, or else the plan's first date."""
    first_date = schedule[0].date
    met_day_count = bisect_right(
        range((schedule[-1].date - first_date).days + 1),
        actual_pct,
        key=lambda days: calculate_planned_pct(schedule, first_date + dt.timedelta(days)),
    )
    return first_date + dt.timedelta(max(met_day_count - 1, 0))


def calculate_financial_pct(disbursed: int, contract_value: int) -> Decimal | None:
    return round_pct(Decimal(disbursed) * 100 / contract_value) if contract_value else None
