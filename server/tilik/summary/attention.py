"""Early-warning indicators, as pure functions. They never change a project's status."""

import datetime as dt
from collections.abc import Callable, Sequence
from decimal import Decimal

from tilik.projects.rules import ProjectStatus, calculate_financial_pct, evaluate_status
from tilik.projects.snapshots import ProjectSnapshot
from tilik.summary.schemas import AttentionItem, Indicator

FURTHEST_BEHIND_COUNT = 5
TURNS_LATE_DAYS = 7
NO_UPDATE_DAYS = 14
PAID_AHEAD_POINTS = 20
# Kontrak kritis: the tolerated deviation tightens once the plan passes 70%.
CRITICAL_PLAN_PCT = 70
CRITICAL_EARLY_DEVIATION = -10
CRITICAL_LATE_DEVIATION = -5

# Returns the indicator's value, or None when the project does not need attention for it.
Measure = Callable[[ProjectSnapshot, dt.date], Decimal | int | None]


def measure_deficit(project: ProjectSnapshot, _today: dt.date) -> Decimal | None:
    return project.deviation if project.deviation < 0 else None


def measure_critical_deviation(project: ProjectSnapshot, _today: dt.date) -> Decimal | None:
    is_early = project.planned_pct <= CRITICAL_PLAN_PCT
    tolerance = CRITICAL_EARLY_DEVIATION if is_early else CRITICAL_LATE_DEVIATION
    return project.deviation if project.deviation < tolerance else None


def measure_days_until_late(project: ProjectSnapshot, today: dt.date) -> int | None:
    if project.status == ProjectStatus.LATE:
        return None
    for days in range(1, TURNS_LATE_DAYS + 1):
        date = today + dt.timedelta(days)
        evaluation = evaluate_status(project.schedule, project.actual_pct, False, date)
        if evaluation.status == ProjectStatus.LATE:
            return days
    return None


def measure_payment_lead(project: ProjectSnapshot, _today: dt.date) -> Decimal | None:
    financial_pct = calculate_financial_pct(project.disbursed, project.contract_value) or 0
    lead = financial_pct - project.actual_pct
    return lead if lead > PAID_AHEAD_POINTS else None


def measure_days_without_update(project: ProjectSnapshot, today: dt.date) -> int | None:
    days = (today - max(project.start_date, project.last_update_date or dt.date.min)).days
    return days if days >= NO_UPDATE_DAYS else None


def list_attention_items(
    projects: Sequence[ProjectSnapshot], today: dt.date
) -> list[AttentionItem]:
    open_projects = [project for project in projects if project.status != ProjectStatus.COMPLETED]

    def rank_projects(
        indicator: Indicator, measure: Measure, descending: bool = False
    ) -> list[AttentionItem]:
        items = [
            AttentionItem(
                project_id=project.id, name=project.name, indicator=indicator, value=Decimal(value)
            )
            for project in open_projects
            if (value := measure(project, today)) is not None
        ]
        return sorted(items, key=lambda item: (item.value, item.name), reverse=descending)

    return [
        *rank_projects(Indicator.FURTHEST_BEHIND, measure_deficit)[:FURTHEST_BEHIND_COUNT],
        *rank_projects(Indicator.CRITICAL_CONTRACT, measure_critical_deviation),
        *rank_projects(Indicator.TURNS_LATE, measure_days_until_late),
        *rank_projects(Indicator.PAID_AHEAD, measure_payment_lead, descending=True),
        *rank_projects(Indicator.NO_UPDATE, measure_days_without_update, descending=True),
    ]
