"""Sums over projects, as pure functions."""

from collections import Counter, defaultdict
from collections.abc import Callable, Sequence
from decimal import Decimal
from typing import TypeVar

from tilik.projects.rules import ProjectStatus, calculate_financial_pct, round_pct
from tilik.projects.snapshots import ProjectSnapshot
from tilik.summary.schemas import CategoryTotals, DistrictTotals, StatusCounts, Totals, YearSummary

Key = TypeVar("Key")


def calculate_totals(projects: Sequence[ProjectSnapshot]) -> Totals:
    contract_value = sum(project.contract_value for project in projects)
    disbursed = sum(project.disbursed for project in projects)

    def calculate_weighted_pct(get_pct: Callable[[ProjectSnapshot], Decimal]) -> Decimal | None:
        weighted_sum = sum(get_pct(project) * project.contract_value for project in projects)
        return round_pct(Decimal(weighted_sum) / contract_value) if contract_value else None

    return Totals(
        project_count=len(projects),
        contract_value=contract_value,
        disbursed=disbursed,
        actual_pct=calculate_weighted_pct(lambda project: project.actual_pct),
        planned_pct=calculate_weighted_pct(lambda project: project.planned_pct),
        disbursed_pct=calculate_financial_pct(disbursed, contract_value),
        status_counts=StatusCounts(**Counter(project.status.value for project in projects)),
    )


def summarize_year(
    all_projects: Sequence[ProjectSnapshot], year: int | None, current_year: int
) -> YearSummary:
    years = sorted({project.year for project in all_projects}, reverse=True)
    year = year or _find_busiest_year(all_projects, current_year)
    projects = [project for project in all_projects if project.year == year]
    return YearSummary(
        year=year,
        years=years,
        totals=calculate_totals(projects),
        categories=[
            CategoryTotals(category=category, totals=totals)
            for category, totals in _group_totals(projects, lambda project: project.category)
        ],
        districts=[
            DistrictTotals(district=district, totals=totals)
            for district, totals in _group_totals(projects, lambda project: project.district)
        ],
    )


def _find_busiest_year(projects: Sequence[ProjectSnapshot], current_year: int) -> int:
    """Return the year with the most unfinished projects: in January, often the previous one."""
    unfinished_counts: Counter[int] = Counter()
    for project in projects:
        if project.year <= current_year:
            unfinished_counts[project.year] += project.status != ProjectStatus.COMPLETED
    return max(
        unfinished_counts, key=lambda year: (unfinished_counts[year], year), default=current_year
    )


def _group_totals(
    projects: Sequence[ProjectSnapshot], get_key: Callable[[ProjectSnapshot], Key]
) -> list[tuple[Key, Totals]]:
    groups: dict[Key, list[ProjectSnapshot]] = defaultdict(list)
    for project in projects:
        groups[get_key(project)].append(project)
    totals = [(key, calculate_totals(members)) for key, members in groups.items()]
    return sorted(totals, key=lambda group: (-group[1].contract_value, str(group[0])))
