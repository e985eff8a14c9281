from collections import Counter
from uuid import uuid4

import pytest

from tests.support.reports import (
    create_report_body,
    file_report,
    post_report,
    upload_report_photo,
)
from tests.support.requests import get_field_errors, run_concurrently
from tilik.push.delivery import send_due_messages


def test_new_report_is_submitted_in_its_district(citizen):
    report = file_report(citizen, description="  Jalan ambles 🕳️  ", address="Jl. Sumurboto 5")

    assert report["status"] == "submitted"
    assert (report["description"], report["address"]) == ("Jalan ambles 🕳️", "Jl. Sumurboto 5")
    assert (report["lat"], report["lng"], report["district"]) == (-7.0512, 110.4251, "Banyumanik")
    assert [entry["status"] for entry in report["timeline"]] == ["submitted"]


def test_ticket_numbers_are_consecutive(citizen):
    first, second = file_report(citizen), file_report(citizen)

    assert second["ticket_number"] - first["ticket_number"] == 1


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"description": " 123456789 "}, {"description": "too_short"}),
        ({"description": "x" * 2001}, {"description": "too_long"}),
        ({"category": "building"}, {"category": "invalid"}),
        ({"photo_ids": []}, {"photo_ids": "too_short"}),
        ({"photo_ids": [str(uuid4()) for _ in range(5)]}, {"photo_ids": "too_long"}),
        ({"lat": -6.2, "lng": 106.8}, {"lat": "outside_region"}),
    ],
)
def test_invalid_report_gets_a_field_error(citizen, overrides, expected_errors):
    assert get_field_errors(post_report(citizen, **overrides)) == expected_errors


@pytest.mark.parametrize(("degrees", "expected_status"), [(0.089, 201), (0.091, 422)])
def test_report_may_be_10_km_outside_the_region(citizen, region, degrees, expected_status):
    response = post_report(citizen, lat=region.bounds.south - degrees)

    assert response.status_code == expected_status


def test_longest_description_is_stored(citizen):
    description = " ".join(f"kata{index:03d}panjang" for index in range(134))[:2000]

    assert file_report(citizen, description=description)["description"] == description


def test_recorded_at_is_kept(citizen):
    report = file_report(citizen, recorded_at="2027-06-29T08:00:00Z")

    assert report["recorded_at"].startswith("2027-06-29T08:00:00")


def test_recorded_at_is_capped_at_receipt(citizen):
    report = file_report(citizen, recorded_at="2030-01-01T00:00:00Z")

    assert report["recorded_at"] == report["created_at"]


def test_each_admin_gets_one_alert(citizen, admin, supervisor, create_user):
    other_admin = create_user("admin")

    report = file_report(citizen)

    for recipient in (admin, other_admin):
        alerts = recipient.get("/alerts").json()["items"]
        assert [(a["kind"], a["target_id"]) for a in alerts] == [("new_report", report["id"])]
    assert supervisor.get("/alerts").json()["items"] == []


def test_admin_gets_a_push_that_opens_the_report(citizen, admin, services, push_sender):
    token = admin.register_device()

    report = file_report(citizen)
    send_due_messages(services)

    assert [(m.token, m.url) for m in push_sender.messages] == [(token, f"/reports/{report['id']}")]


def test_repeated_id_returns_the_first_report_at_no_charge(citizen, admin):
    body = create_report_body(citizen, id=str(uuid4()))

    responses = run_concurrently(lambda _: citizen.post("/reports", json=body), 6)

    assert {response.status_code for response in responses} == {201}
    assert len(citizen.get("/reports").json()["items"]) == 1
    assert len(admin.get("/alerts").json()["items"]) == 1
    assert [post_report(citizen).status_code for _ in range(3)] == [201, 201, 429]


def test_repeated_id_is_acknowledged_at_the_rate_limit(citizen):
    bodies = [create_report_body(citizen, id=str(uuid4())) for _ in range(3)]
    for body in bodies:
        citizen.post("/reports", json=body)

    assert citizen.post("/reports", json=bodies[0]).status_code == 201


def test_id_of_another_citizens_report_is_a_conflict(report, neighbor):
    response = post_report(neighbor, id=report["id"])

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


def test_twenty_concurrent_reports_store_exactly_three(citizen):
    photo_ids = [upload_report_photo(citizen) for _ in range(20)]

    responses = run_concurrently(lambda i: post_report(citizen, photo_ids=[photo_ids[i]]), 20)

    assert Counter(response.status_code for response in responses) == {201: 3, 429: 17}
    assert len(citizen.get("/reports").json()["items"]) == 3


def test_rate_limit_is_a_rolling_hour(citizen, clock):
    file_report(citizen)
    clock.advance(minutes=20)
    file_report(citizen)
    file_report(citizen)

    assert post_report(citizen).headers["Retry-After"] == "2400"
    clock.advance(minutes=40)
    assert [post_report(citizen).status_code for _ in range(2)] == [201, 429]


def test_deleting_a_report_does_not_refund_the_rate_limit(citizen):
    reports = [file_report(citizen) for _ in range(3)]

    citizen.delete(f"/reports/{reports[0]['id']}")

    assert post_report(citizen).status_code == 429


def test_refused_report_is_not_charged(citizen):
    for _ in range(3):
        post_report(citizen, photo_ids=[str(uuid4())])

    assert post_report(citizen).status_code == 201
