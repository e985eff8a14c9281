import io

import pytest
from openpyxl import load_workbook

from tests.imports.requests import post_sheet, preview_row, preview_sheet
from tests.imports.sheets import DEPARTMENT_SHEET


@pytest.fixture
def refused_workbook(admin):
    response = post_sheet(admin, "refused-rows.xlsx", DEPARTMENT_SHEET)
    return load_workbook(io.BytesIO(response.content))


def test_refused_rows_have_their_cause_beside_them(refused_workbook):
    rows = refused_workbook.active.iter_rows(min_row=5, max_col=4, values_only=True)

    assert list(rows) == [
        (10, "Contract value (F10): exceeds the budget ceiling.", "4", "Talud Sungai Cemara")
    ]


def test_corrected_refused_rows_import(admin, refused_workbook):
    refused_workbook.active["H5"] = 290_000_000
    output = io.BytesIO()
    refused_workbook.save(output)

    row = preview_row(admin, output.getvalue())

    assert (row["action"], row["values"]["contract_value"]) == ("create", 290_000_000)


@pytest.mark.parametrize("language", ["id", "en"])
def test_every_template_column_is_matched(admin, language):
    template = admin.get("/imports/template.xlsx", params={"language": language}).content

    preview = preview_sheet(admin, template)

    assert len({column["field"] for column in preview["columns"]} - {None}) == 17
    assert preview["items"] == []
