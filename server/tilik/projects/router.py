from uuid import UUID

from fastapi import APIRouter, Request, Response

from tilik.accounts.dependencies import OPTIONAL_BEARER, AdminDep, ProfileDep, find_staff_viewer
from tilik.dependencies import TransactionDep, run_in_transaction
from tilik.projects import service
from tilik.projects.access import get_visible_project, lock_project
from tilik.projects.catalog import get_catalog
from tilik.projects.detail import build_project_detail
from tilik.projects.detail_schemas import ProjectDetail
from tilik.projects.schemas import ProjectCreate, ProjectList, ProjectUpdate

router = APIRouter(prefix="/projects", tags=["projects"])


@router.get("/{project_id}", response_model=ProjectDetail, openapi_extra=OPTIONAL_BEARER)
async def get_project(request: Request, project_id: UUID) -> ProjectDetail | Response:
    staff = await find_staff_viewer(request)
    if staff is None:
        cached = await get_catalog(request).get_public_detail(request, project_id)
        return cached.create_response(request)
    return await run_in_transaction(
        request,
        lambda transaction: build_project_detail(
            transaction, get_visible_project(transaction, project_id, staff), staff
        ),
    )


@router.get("", response_model=ProjectList, openapi_extra=OPTIONAL_BEARER)
async def list_projects(request: Request) -> Response:
    """List every project that the caller may see, unpaged. `If-None-Match` gives a 304."""
    is_staff = await find_staff_viewer(request) is not None
    return (await get_catalog(request).get_list(is_staff)).create_response(request)


@router.post("", status_code=201)
def create_project(
    admin: AdminDep, transaction: TransactionDep, body: ProjectCreate
) -> ProjectDetail:
    project = service.create_project_once(transaction, body, admin)
    return build_project_detail(transaction, project, admin)


@router.patch("/{project_id}")
def update_project(
    editor: ProfileDep, transaction: TransactionDep, project_id: UUID, body: ProjectUpdate
) -> ProjectDetail:
    """Edit a project. An assigned supervisor may send only `problem_flag` and `problem_note`."""
    project = lock_project(transaction, project_id, editor)
    service.update_project(transaction, project, body, editor)
    return build_project_detail(transaction, project, editor)


@router.delete("/{project_id}", status_code=204)
def delete_project(admin: AdminDep, transaction: TransactionDep, project_id: UUID) -> None:
    service.delete_project(transaction, lock_project(transaction, project_id, admin), admin)
