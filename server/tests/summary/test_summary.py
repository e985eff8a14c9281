import pytest


@pytest.fixture
def two_projects(create_project):
    create_project(category="road", contract_value=3000, disbursed=600, actual_pct=60)
    create_project(category="bridge", contract_value=1000, disbursed=400, actual_pct=20)


def test_totals_are_weighted_by_contract_value(two_projects, viewer):
    assert viewer.get("/summary").json()["totals"] == {
        "project_count": 2,
        "contract_value": 4000,
        "disbursed": 1000,
        "actual_pct": 50,
        "planned_pct": 49.73,
        "disbursed_pct": 25,
        "status_counts": {
            "late": 1,
            "problematic": 0,
            "near_deadline": 0,
            "on_track": 1,
            "completed": 0,
        },
    }


def test_categories_are_ordered_by_contract_value(two_projects, viewer):
    groups = viewer.get("/summary").json()["categories"]

    assert [(group["category"], group["totals"]["actual_pct"]) for group in groups] == [
        ("road", 60),
        ("bridge", 20),
    ]


def test_unpublished_project_counts_in_no_public_total(create_project, admin, viewer):
    create_project(published=False)
    admin.get("/summary")

    summary = viewer.get("/summary").json()

    assert (summary["totals"]["project_count"], summary["years"]) == (0, [])


def test_budget_year_outranks_the_start_date(create_project, viewer):
    create_project(budget_year=2026)

    assert viewer.get("/summary?year=2027").json()["totals"]["project_count"] == 0


def test_default_year_has_the_most_unfinished_projects(create_project, viewer):
    create_project(budget_year=2026)
    create_project(budget_year=2027, actual_pct=100)
    create_project(budget_year=2028)

    assert viewer.get("/summary").json()["year"] == 2026


@pytest.mark.parametrize(
    ("overrides", "indicator", "expected_values"),
    [
        ({"actual_pct": 45}, "furthest_behind", [-4.73]),
        ({"actual_pct": 50}, "furthest_behind", []),
        ({"actual_pct": 39.72}, "critical_contract", [-10.01]),
        ({"actual_pct": 39.73}, "critical_contract", []),
        ({"end_date": "2027-07-20", "actual_pct": 85.49}, "critical_contract", [-5.01]),
        ({"end_date": "2027-07-20", "actual_pct": 85.5}, "critical_contract", []),
        ({"actual_pct": 41.64}, "turns_late", [7]),
        ({"actual_pct": 41.65}, "turns_late", []),
        ({"actual_pct": 30}, "turns_late", []),
        ({"disbursed": 2_840_000_000}, "paid_ahead", [21]),
        ({"disbursed": 2_800_000_000}, "paid_ahead", []),
        ({"actual_date": "2027-06-17"}, "no_update", [14]),
        ({"actual_date": "2027-06-18"}, "no_update", []),
        ({"actual_date": "2027-05-01", "actual_pct": 100}, "no_update", []),
        ({"start_date": "2027-08-01", "actual_pct": 0}, "no_update", []),
    ],
)
def test_attention_indicator(create_project, admin, overrides, indicator, expected_values):
    create_project(**overrides)

    items = admin.get("/summary/attention").json()["items"]

    assert [item["value"] for item in items if item["indicator"] == indicator] == expected_values
