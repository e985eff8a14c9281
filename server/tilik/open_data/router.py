from typing import Any

from fastapi import APIRouter, Request, Response

from tilik.dependencies import ServicesDep
from tilik.open_data.oc4ids import write_package
from tilik.open_data.projects_csv import write_projects_csv
from tilik.projects.catalog import CatalogState, get_catalog
from tilik.projects.snapshots import ProjectSnapshot

router = APIRouter(prefix="/open-data", tags=["open data"])

# Anyone's page or proxy may read and keep these.
PUBLIC_HEADERS = {"Access-Control-Allow-Origin": "*", "Cache-Control": "public, no-cache"}
CSV_HEADERS = {
    "Content-Type": "text/csv; charset=utf-8",
    "Content-Disposition": 'attachment; filename="projects.csv"',
}


class CsvResponse(Response):
    media_type = "text/csv"


@router.get("/projects.csv", response_class=CsvResponse)
async def get_projects_csv(request: Request, services: ServicesDep) -> Response:
    web_url = f"{services.settings.public_url}/app"
    cached = await get_catalog(request).get_feed(
        "projects.csv", lambda state: [write_projects_csv(_list_published(state), web_url)]
    )
    response = cached.create_response(request)
    response.headers.update(PUBLIC_HEADERS | CSV_HEADERS)
    return response


@router.get("/oc4ids.json", response_model=dict[str, Any])
async def get_oc4ids_package(request: Request, services: ServicesDep) -> Response:
    """Return a project package of the Open Contracting for Infrastructure Data Standard 0.9.5."""
    cached = await get_catalog(request).get_feed(
        "oc4ids.json", lambda state: write_package(services, _list_published(state))
    )
    response = cached.create_response(request)
    response.headers.update(PUBLIC_HEADERS)
    return response


def _list_published(state: CatalogState) -> list[ProjectSnapshot]:
    projects = state.list_snapshots(is_staff=False)
    return sorted(projects, key=lambda project: (project.year, project.name, project.id))
