import pytest

from tests.support.queries import count_queries
from tests.support.reports import get_ids, list_triage, set_report_status
from tilik.reports import search, triage


def read_all_pages(staff, **params):
    items, cursor = [], {}
    while True:
        page = staff.get("/reports/triage", params=params | cursor | {"limit": 1}).json()
        items += page["items"]
        if page["next_cursor"] is None:
            return items
        cursor = {"cursor": page["next_cursor"]}


@pytest.fixture
def reports(add_report, admin):
    """Three reports, oldest first."""
    pothole = add_report(description="Lubang dalam di depan pasar", address="Jl. Ngesrep 12")
    flood = add_report(
        category="flood", description="Banjir menutup lubangnya", lat=-6.9584, lng=110.4765
    )
    lamp = add_report(category="streetlight", description="Lampu mati dekat Café Kita")
    set_report_status(admin, flood, "in_progress")
    set_report_status(admin, lamp, "resolved")
    return [pothole, flood, lamp]


@pytest.mark.parametrize(
    ("params", "expected_indexes"),
    [
        ({}, [2, 1, 0]),
        ({"sort": "oldest"}, [0, 1, 2]),
        ({"status": "open"}, [1, 0]),
        ({"status": "resolved"}, [2]),
        ({"category": "flood"}, [1]),
        ({"district": "Banyumanik"}, [2, 0]),
        ({"district": "Banyumanik", "status": "open"}, [0]),
        ({"q": "LUBANG"}, [1, 0]),
        ({"q": "lub", "sort": "oldest"}, [0, 1]),
        ({"q": "pasar lubang"}, [0]),
        ({"q": "lubang pa"}, [1, 0]),
        ({"q": "lubang", "category": "flood"}, [1]),
        ({"q": "ngesrep"}, [0]),
        ({"q": "cafe"}, [2]),
        ({"q": "lampu banjir"}, []),
        ({"q": "%"}, []),
        ({"q": "  "}, [2, 1, 0]),
    ],
)
def test_filters_search_and_sort_hold_across_pages(reports, admin, params, expected_indexes):
    expected_reports = [reports[index] for index in expected_indexes]

    assert get_ids(read_all_pages(admin, **params)) == get_ids(expected_reports)


def test_search_for_common_words_within_a_filter(reports, admin, monkeypatch):
    monkeypatch.setattr(search, "SAMPLE_SIZE", 1)

    assert get_ids(read_all_pages(admin, q="lubang", status="open")) == get_ids(reports[1::-1])
    assert get_ids(read_all_pages(admin, q="lubang pasar", status="open")) == get_ids(reports[:1])


def test_search_finds_a_ticket_with_leading_zeros(report, admin):
    assert get_ids(list_triage(admin, q=f"#{report['ticket_number']:06d}")) == [report["id"]]


@pytest.mark.parametrize("query", ["", "lubang pasar"])
def test_most_affected_come_first_and_ties_newest_first(add_report, admin, query):
    primaries = [add_report() for _ in range(5)]
    for index in (0, 1, 1, 3):
        add_report(duplicate_of_id=primaries[index]["id"])

    items = read_all_pages(admin, sort="affected", q=query)

    assert get_ids(items) == get_ids(primaries[index] for index in (1, 3, 0, 4, 2))
    assert [item["affected_count"] for item in items] == [3, 2, 2, 1, 1]


def test_query_count_does_not_grow_with_the_page(reports, admin, engine):
    small_page_count = count_queries(engine, lambda: list_triage(admin, limit=1))

    assert count_queries(engine, lambda: list_triage(admin, limit=3)) == small_page_count


def test_map_has_a_pin_for_each_match(reports, admin):
    flood = reports[1]

    assert admin.get("/reports/triage/map?category=flood").json() == {
        "items": [
            {
                "id": flood["id"],
                "ticket_number": flood["ticket_number"],
                "category": "flood",
                "status": "in_progress",
                "lat": -6.9584,
                "lng": 110.4765,
            }
        ],
        "is_truncated": False,
    }


def test_full_map_keeps_the_first_reports_in_sort_order(reports, admin, monkeypatch):
    monkeypatch.setattr(triage, "MAX_PIN_COUNT", 2)

    body = admin.get("/reports/triage/map").json()

    assert set(get_ids(body["items"])) == set(get_ids(reports[1:]))
    assert body["is_truncated"]
