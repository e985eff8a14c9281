import pytest


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"oc4ids_prefix": "oc4ids-abc123"})


def list_projects(viewer):
    return viewer.get("/open-data/oc4ids.json").json()["projects"]


def list_measures(metric):
    return [(item["period"]["startDate"], item["measure"]) for item in metric["observations"]]


def find_empty_values(value):
    if value in (None, "", [], {}):
        return [value]
    children = (
        value.values() if isinstance(value, dict) else value if isinstance(value, list) else []
    )
    return [empty for child in children for empty in find_empty_values(child)]


def test_package_holds_published_projects_only(viewer, create_project):
    project_id = create_project()["id"]
    create_project(published=False)

    assert [project["id"] for project in list_projects(viewer)] == [f"oc4ids-abc123-{project_id}"]


def test_planned_curve_is_a_forecast(viewer, create_project):
    create_project()

    assert list_measures(list_projects(viewer)[0]["forecasts"][0]) == [
        ("2027-01-01T00:00:00+07:00", 0),
        ("2027-12-31T00:00:00+07:00", 100),
    ]


def test_last_update_of_each_date_is_a_metric(admin, viewer, create_project):
    project_id = create_project(actual_pct=20, actual_date="2027-04-01")["id"]
    for actual_pct in (45, 47.5):
        admin.post(f"/projects/{project_id}/updates", json={"actual_pct": actual_pct})

    assert list_measures(list_projects(viewer)[0]["metrics"][0]) == [
        ("2027-04-01T00:00:00+07:00", 20),
        ("2027-07-01T00:00:00+07:00", 47.5),
    ]


def test_location_is_longitude_then_latitude(viewer, create_project):
    create_project()

    assert list_projects(viewer)[0]["locations"][0]["geometry"]["coordinates"] == [
        110.4381,
        -7.0512,
    ]


def test_finished_project_is_in_completion(viewer, create_project):
    create_project(actual_pct=100, actual_date="2027-06-15")

    [project] = list_projects(viewer)

    assert project["status"] == "completion"
    assert project["completion"] == {"endDate": "2027-06-15T00:00:00+07:00"}


def test_sparse_project_has_no_empty_values(viewer, create_project):
    create_project(category="other", contractor="", address="", actual_pct=0, lat=0, lng=0)

    assert find_empty_values(list_projects(viewer)) == []
