import pytest

from tests.support.reports import LAT, LNG, file_report, get_ids, set_report_status


def list_nearby(citizen, lat=LAT, lng=LNG, category="road"):
    params = {"category": category, "lat": lat, "lng": lng}
    return citizen.get("/reports/nearby", params=params).json()["items"]


def test_nearby_report_has_no_text_photo_location_or_author(report, neighbor, clock):
    clock.advance(days=3)

    assert list_nearby(neighbor, lat=LAT + 0.0004) == [
        {"id": report["id"], "status": "submitted", "age_days": 3, "distance_m": 50}
    ]


@pytest.mark.parametrize(
    ("lat_offset", "lng_offset", "expected_distances"),
    [
        (0.0002, 0, [0]),  # 22 m
        (0.00089, 0, [100]),  # 99 m
        (0.00091, 0, []),  # 101 m
        (0, 0.0009, [100]),  # 99 m
        (0.0007, 0.0007, []),  # 110 m, inside the bounding box
    ],
)
def test_radius_is_100_m(report, neighbor, lat_offset, lng_offset, expected_distances):
    items = list_nearby(neighbor, LAT + lat_offset, LNG + lng_offset)

    assert [item["distance_m"] for item in items] == expected_distances


def test_other_category_is_not_nearby(report, neighbor):
    assert list_nearby(neighbor, category="flood") == []


@pytest.mark.parametrize(
    ("status", "expected_count"),
    [("in_review", 1), ("in_progress", 1), ("resolved", 0), ("rejected", 0)],
)
def test_only_open_reports_are_nearby(report, neighbor, admin, status, expected_count):
    set_report_status(admin, report, status, "Catatan.")

    assert len(list_nearby(neighbor)) == expected_count


def test_linked_reports_are_offered_once(report, neighbor):
    file_report(neighbor, duplicate_of_id=report["id"])

    assert get_ids(list_nearby(neighbor)) == [report["id"]]


def test_nearest_report_comes_first(add_report, neighbor):
    farther, nearer = add_report(lat=LAT + 0.0008), add_report(lat=LAT + 0.0001)

    assert get_ids(list_nearby(neighbor)) == get_ids([nearer, farther])
