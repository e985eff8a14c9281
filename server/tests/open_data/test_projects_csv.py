import csv
import io

from tests.imports.requests import preview_row


def list_records(viewer):
    return list(csv.DictReader(io.StringIO(viewer.get("/open-data/projects.csv").text)))


def test_csv_holds_published_projects_only(viewer, create_project):
    create_project(name="Jalan Mawar", actual_pct=30)
    create_project(name="Jalan Draf", published=False)

    [record] = list_records(viewer)

    assert (record["name"], record["contract_value"]) == ("Jalan Mawar", "4000000000")
    assert (record["deviation"], record["status"], record["lat"]) == ("-19.73", "late", "-7.0512")


def test_csv_omits_the_problem_note(viewer, create_project):
    create_project(problem_flag=True, problem_note="Sengketa lahan")

    assert "Sengketa" not in viewer.get("/open-data/projects.csv").text


def test_formula_text_is_prefixed_with_an_apostrophe(viewer, create_project):
    create_project(name="=SUM(A1:A9)")

    assert list_records(viewer)[0]["name"] == "'=SUM(A1:A9)"


def test_csv_follows_an_unpublication(admin, viewer, create_project):
    project_id = create_project()["id"]
    list_records(viewer)

    admin.patch(f"/projects/{project_id}", json={"published": False})

    assert list_records(viewer) == []


def test_csv_is_readable_from_any_origin(viewer):
    headers = viewer.get("/open-data/projects.csv").headers

    assert headers["content-type"] == "text/csv; charset=utf-8"
    assert headers["access-control-allow-origin"] == "*"


def test_csv_imports_back_with_no_change(admin, create_project):
    create_project(name="=SUM(A1:A9)", description='Baris "satu"\nBaris dua; tiga')

    assert preview_row(admin, admin.get("/open-data/projects.csv").content)["action"] == "unchanged"
