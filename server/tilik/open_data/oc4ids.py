"""Published projects as an OC4IDS 0.9.5 project package."""

import datetime as dt
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select
from sqlmodel import col

from tilik.exports.publisher import get_publisher_name
from tilik.projects.models import ProgressUpdate, Project, ProjectCategory
from tilik.projects.rules import ProjectStatus
from tilik.projects.snapshots import ProjectSnapshot
from tilik.services import Services
from tilik.transaction import Transaction, open_transaction

JsonObject = dict[str, Any]
ProgressByDate = Mapping[dt.date, Decimal]

# From the projectSector codelist, which has no code for a building of unknown use.
SECTORS = {
    ProjectCategory.ROAD: ["transport", "transport.road"],
    ProjectCategory.BRIDGE: ["transport", "transport.road"],
    ProjectCategory.DRAINAGE: ["waterAndWaste"],
    ProjectCategory.IRRIGATION: ["waterAndWaste"],
}


def write_package(services: Services, projects: Sequence[ProjectSnapshot]) -> Iterator[bytes]:
    """Yield the JSON a project at a time: the whole package takes 150 MB as dictionaries."""
    with open_transaction(services) as transaction:
        progress = _load_progress(transaction)
    authority = {"id": "department", "name": get_publisher_name(services)}
    package = {
        "uri": f"{services.settings.public_url}/open-data/oc4ids.json",
        "version": "0.9",
        "publishedDate": max((project.updated_at for project in projects), default=transaction.now),
        "publisher": {"name": authority["name"]},
        "projects": [],
    }
    yield to_json(package).removesuffix(b"]}")
    for index, project in enumerate(projects):
        item = _build_project(services, project, progress[project.id], authority)
        yield (b"," if index else b"") + to_json(item)
    yield b"]}"


def _load_progress(transaction: Transaction) -> dict[UUID, dict[dt.date, Decimal]]:
    """Return each published project's actual % by date; a date's last update wins."""
    statement = (
        select(
            col(ProgressUpdate.project_id), col(ProgressUpdate.date), col(ProgressUpdate.actual_pct)
        )
        .join(Project)
        .where(col(Project.published))
        .order_by(
            col(ProgressUpdate.date),
            col(ProgressUpdate.recorded_at),
            col(ProgressUpdate.sequence_number),
        )
        .execution_options(yield_per=1000)
    )
    progress: dict[UUID, dict[dt.date, Decimal]] = defaultdict(dict)
    for project_id, date, actual_pct in transaction.session.connection().execute(statement):
        progress[project_id][date] = actual_pct
    return progress


def _build_project(
    services: Services, project: ProjectSnapshot, progress: ProgressByDate, authority: JsonObject
) -> JsonObject:
    time_zone = services.region.time_zone
    prefix = services.settings.oc4ids_prefix
    is_completed = project.status is ProjectStatus.COMPLETED
    period = _build_period(project.start_date, project.end_date, time_zone)
    suppliers = [{"id": "contractor", "name": project.contractor}] if project.contractor else []
    contract = {
        "externalReference": project.contract_number,
        "nature": ["construction"],
        "status": "closed" if is_completed else "active",
        "suppliers": suppliers,
        "contractValue": _build_value(project.contract_value),
        "contractPeriod": period,
    }
    completion = None
    if is_completed and project.last_update_date:
        completion = {
            "endDate": dt.datetime.combine(project.last_update_date, dt.time(), time_zone)
        }
    return _drop_empty(
        {
            "id": f"{prefix}-{project.id}" if prefix else project.id,
            "updated": project.updated_at,
            "language": "id",
            "title": project.name,
            "description": project.description,
            "status": "completion" if is_completed else "implementation",
            "sector": SECTORS.get(project.category),
            "period": period,
            "locations": [_build_location(project, services.region.name)],
            "budget": _drop_empty(
                {
                    "description": project.funding_source,
                    "amount": _build_value(project.budget_ceiling),
                }
            ),
            "publicAuthority": authority,
            "parties": [
                authority | {"roles": ["publicAuthority"]},
                *(supplier | {"roles": ["supplier"]} for supplier in suppliers),
            ],
            "contractingProcesses": [{"id": "contract", "summary": _drop_empty(contract)}],
            "forecasts": [_build_physical_progress(dict(project.schedule), time_zone)],
            "metrics": [
                *([_build_physical_progress(progress, time_zone)] if progress else []),
                _build_financial_progress(project.disbursed),
            ],
            "completion": completion,
        }
    )


def _build_location(project: ProjectSnapshot, region_name: str) -> JsonObject:
    address = {
        "streetAddress": project.address,
        "locality": project.district,
        "region": region_name,
        "countryName": "Indonesia",
    }
    return {
        "id": "site",
        "geometry": {"type": "Point", "coordinates": [project.lng, project.lat]},
        "address": _drop_empty(address),
    }


def _build_physical_progress(progress: ProgressByDate, time_zone: dt.tzinfo) -> JsonObject:
    observations = [
        {
            "id": date,
            "period": _build_period(date, date, time_zone),
            "measure": float(pct),
            "unit": {"name": "percent", "scheme": "UNCEFACT", "id": "P1"},
        }
        for date, pct in progress.items()
    ]
    return {"id": "physicalProgress", "title": "Physical progress", "observations": observations}


def _build_financial_progress(disbursed: int) -> JsonObject:
    observations = [{"id": "disbursed", "value": _build_value(disbursed)}]
    return {"id": "financialProgress", "title": "Financial progress", "observations": observations}


def _build_period(start_date: dt.date, end_date: dt.date, time_zone: dt.tzinfo) -> JsonObject:
    return {
        "startDate": dt.datetime.combine(start_date, dt.time(), time_zone),
        "endDate": dt.datetime.combine(end_date, dt.time(23, 59, 59), time_zone),
    }


def _build_value(rupiah: int) -> JsonObject:
    return {"amount": rupiah, "currency": "IDR"}


def _drop_empty(values: JsonObject) -> JsonObject:
    """OC4IDS allows no null, empty string or empty list."""
    return {key: value for key, value in values.items() if value}
