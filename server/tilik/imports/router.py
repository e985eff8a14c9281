from fastapi import APIRouter, Request, Response

from tilik.accounts.dependencies import AdminDep
from tilik.dependencies import TransactionDep, run_in_transaction
from tilik.exports.responses import WorkbookResponse
from tilik.imports import bulk_edits, service
from tilik.imports.plan import plan_import
from tilik.imports.preview import build_preview
from tilik.imports.schemas import BulkAssign, BulkPublish, BulkResult, ImportPreview, ImportResult
from tilik.imports.upload import UPLOAD_OPENAPI, UploadDep
from tilik.imports.workbooks import write_refused_rows, write_template
from tilik.labels import Language

router = APIRouter(prefix="/imports", tags=["imports"])


@router.get("/template.xlsx", response_class=WorkbookResponse)
def get_import_template(_admin: AdminDep, language: Language = "id") -> WorkbookResponse:
    return WorkbookResponse.create_attachment(write_template(language), "template.xlsx")


@router.post("/preview", response_model=ImportPreview, openapi_extra=UPLOAD_OPENAPI)
async def preview_import(request: Request, upload: UploadDep) -> Response:
    """Read an .xlsx or .csv file, and say what importing each row would do. It writes nothing."""
    # Serialized in the worker thread, since 10,000 rows would stall the event loop.
    body = await run_in_transaction(
        request,
        lambda transaction: build_preview(
            plan_import(transaction, upload.table, upload.options)
        ).model_dump_json(),
    )
    return Response(body, media_type="application/json")


@router.post("/confirm", openapi_extra=UPLOAD_OPENAPI)
async def confirm_import(request: Request, upload: UploadDep) -> ImportResult:
    """Write the valid rows of the previewed file in one transaction."""
    return await run_in_transaction(
        request,
        lambda transaction: service.confirm_import(
            transaction, upload.table, upload.options, upload.admin
        ),
    )


@router.post("/refused-rows.xlsx", response_class=WorkbookResponse, openapi_extra=UPLOAD_OPENAPI)
async def export_refused_rows(request: Request, upload: UploadDep) -> WorkbookResponse:
    """Return the file's rows that have errors, with the cause beside each."""
    content = await run_in_transaction(
        request,
        lambda transaction: write_refused_rows(
            plan_import(transaction, upload.table, upload.options)
        ),
    )
    return WorkbookResponse.create_attachment(content, "refused-rows.xlsx")


@router.post("/publish")
def publish_projects(admin: AdminDep, transaction: TransactionDep, body: BulkPublish) -> BulkResult:
    count = bulk_edits.publish_projects(transaction, body.project_ids, admin)
    return BulkResult(project_count=count)


@router.post("/assign")
def assign_projects(admin: AdminDep, transaction: TransactionDep, body: BulkAssign) -> BulkResult:
    count = bulk_edits.add_supervisors(transaction, body.project_ids, body.supervisor_ids, admin)
    return BulkResult(project_count=count)
