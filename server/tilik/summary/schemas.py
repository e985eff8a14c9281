from enum import StrEnum
from uuid import UUID

from pydantic import Field

from tilik.pagination import Page
from tilik.projects.models import ProjectCategory
from tilik.schemas import DecimalNumber, ResponseModel


class StatusCounts(ResponseModel):
    late: int = 0
    problematic: int = 0
    near_deadline: int = 0
    on_track: int = 0
    completed: int = 0


class Totals(ResponseModel):
    project_count: int
    contract_value: int
    disbursed: int
    actual_pct: DecimalNumber | None = Field(description="Weighted by contract value.")
    planned_pct: DecimalNumber | None = Field(description="Weighted by contract value.")
    disbursed_pct: DecimalNumber | None
    status_counts: StatusCounts


class CategoryTotals(ResponseModel):
    category: ProjectCategory
    totals: Totals


class DistrictTotals(ResponseModel):
    district: str | None
    totals: Totals


class YearSummary(ResponseModel):
    year: int
    years: list[int] = Field(description="The years that have projects, latest first.")
    totals: Totals
    categories: list[CategoryTotals] = Field(description="Largest contract value first.")
    districts: list[DistrictTotals] = Field(description="Largest contract value first.")


class Indicator(StrEnum):
    FURTHEST_BEHIND = "furthest_behind"
    CRITICAL_CONTRACT = "critical_contract"
    TURNS_LATE = "turns_late"
    PAID_AHEAD = "paid_ahead"
    NO_UPDATE = "no_update"


class AttentionItem(ResponseModel):
    project_id: UUID
    name: str
    indicator: Indicator
    value: DecimalNumber = Field(
        description="Days for turns_late and no_update; percentage points for the others."
    )


class AttentionList(Page[AttentionItem]):
    """Grouped by indicator, the most urgent of each first. A project can be in several groups."""
