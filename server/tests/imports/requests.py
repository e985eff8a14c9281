import json

from tests.imports.sheets import create_csv

NEW_PROJECT_CELLS = {
    "Nama Paket": "Pelebaran Jalan Anggrek",
    "No. Kontrak": "A/1",
    "Pagu": "900.000.000",
    "Nilai Kontrak": "850.000.000",
    "Tgl Mulai": "01/01/2027",
    "Tgl Selesai": "31/12/2027",
    "Realisasi Fisik": "50",
    "Koordinat": "-7.05, 110.44",
}


def create_sheet(*rows):
    """Return a CSV file from rows of {header: cell text}."""
    headers = list(dict.fromkeys(header for row in rows for header in row))
    lines = (";".join(row.get(header, "") for header in headers) for row in rows)
    return create_csv(";".join(headers), *lines)


def create_new_project_sheet(*overrides):
    return create_sheet(*(NEW_PROJECT_CELLS | cells for cells in overrides or [{}]))


def post_sheet(actor, action, content, **options):
    return actor.post(
        f"/imports/{action}",
        files={"file": ("sheet", content)},
        data={"options": json.dumps(options)},
    )


def preview_sheet(actor, content, **options):
    response = post_sheet(actor, "preview", content, **options)
    assert response.status_code == 200, response.text
    return response.json()


def preview_row(actor, content, **options):
    return preview_sheet(actor, content, **options)["items"][-1]


def confirm_sheet(actor, content, **options):
    response = post_sheet(actor, "confirm", content, **options)
    assert response.status_code == 200, response.text
    return response.json()


def get_codes(problems):
    return {problem["field"]: problem["code"] for problem in problems}
