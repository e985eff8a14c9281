"""Rules that span several fields of a project. A rule reports on its smaller field."""

import datetime as dt
from itertools import pairwise

from tilik.errors import FieldError
from tilik.projects.rules import COMPLETE_PCT, Schedule


def find_money_errors(budget_ceiling: int, contract_value: int, disbursed: int) -> list[FieldError]:
    errors = []
    if contract_value > budget_ceiling:
        message = f"contract_value ({contract_value}) exceeds budget_ceiling ({budget_ceiling})"
        errors.append(
            FieldError(field="contract_value", code="exceeds_budget_ceiling", message=message)
        )
    if disbursed > contract_value:
        message = f"disbursed ({disbursed}) exceeds contract_value ({contract_value})"
        errors.append(FieldError(field="disbursed", code="exceeds_contract_value", message=message))
    return errors


def find_schedule_errors(
    start_date: dt.date, end_date: dt.date, schedule: Schedule
) -> list[FieldError]:
    if end_date <= start_date:
        message = f"end_date ({end_date}) is not after start_date ({start_date})"
        return [FieldError(field="end_date", code="not_after_start_date", message=message)]
    if violation := _find_schedule_violation(start_date, end_date, schedule):
        code, message = violation
        return [FieldError(field="schedule", code=code, message=message)]
    return []


def _find_schedule_violation(
    start_date: dt.date, end_date: dt.date, schedule: Schedule
) -> tuple[str, str] | None:
    for point in schedule:
        if not start_date <= point.date <= end_date:
            return (
                "schedule_outside_dates",
                f"schedule date {point.date} is outside {start_date}..{end_date}",
            )
    for previous, point in pairwise(schedule):
        if point.date <= previous.date:
            return (
                "schedule_dates_not_rising",
                f"schedule date {point.date} is not after {previous.date}",
            )
        if point.planned_pct < previous.planned_pct:
            return (
                "schedule_pct_falls",
                f"planned_pct falls from {previous.planned_pct} to {point.planned_pct} "
                f"on {point.date}",
            )
    if schedule[-1] != (end_date, COMPLETE_PCT):
        return "schedule_incomplete", f"the last schedule point must be 100 on {end_date}"
    return None
