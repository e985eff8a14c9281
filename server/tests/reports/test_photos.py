from collections import Counter
from uuid import uuid4

from tests.support.reports import (
    file_report,
    post_report,
    post_report_photo,
    read_report,
    upload_report_photo,
)
from tests.support.requests import get_field_errors, run_concurrently
from tilik.reports.photos import purge_unattached_photos


def test_report_takes_four_photos(citizen, viewer):
    report = file_report(citizen, photo_ids=[upload_report_photo(citizen) for _ in range(4)])

    paths = report["photo_paths"] + report["thumb_paths"]
    assert len(set(paths)) == 8
    assert {viewer.get(path).headers["content-type"] for path in paths} == {"image/jpeg"}


def test_photos_keep_the_order_of_photo_ids(citizen, list_photo_files):
    first_id = upload_report_photo(citizen)
    first_names = {path.name for path in list_photo_files()}
    second_id = upload_report_photo(citizen)

    report = file_report(citizen, photo_ids=[second_id, first_id])

    names = [path.partition("?")[0].rpartition("/")[2] for path in report["photo_paths"]]
    assert [name in first_names for name in names] == [False, True]


def test_photo_needs_its_signature(report, viewer):
    assert viewer.get(report["photo_paths"][0].partition("?")[0]).status_code == 404


def test_signed_path_expires_and_a_new_read_renews_it(report, citizen, viewer, clock):
    clock.advance(hours=2)

    assert viewer.get(report["photo_paths"][0]).status_code == 404
    assert viewer.get(read_report(citizen, report)["photo_paths"][0]).status_code == 200


def test_file_that_is_no_image_is_refused(citizen):
    response = citizen.post("/report-photos", files={"file": ("a.jpg", b"text", "image/jpeg")})

    assert get_field_errors(response) == {"file": "unsupported_photo"}


def test_photo_over_2_mb_is_refused(citizen):
    files = {"file": ("a.jpg", bytes(3 * 1024 * 1024), "image/jpeg")}

    assert citizen.post("/report-photos", files=files).status_code == 413


def test_repeated_id_stores_one_photo_and_its_thumbnail(citizen, list_photo_files):
    photo_id = str(uuid4())

    responses = run_concurrently(lambda _: post_report_photo(citizen, id=photo_id), 4)

    assert [response.json() for response in responses] == [{"id": photo_id}] * 4
    assert len(list_photo_files()) == 2


def test_repeated_id_is_acknowledged_once_attached(citizen):
    photo_id = upload_report_photo(citizen)
    file_report(citizen, photo_ids=[photo_id])

    assert post_report_photo(citizen, id=photo_id).json() == {"id": photo_id}


def test_id_of_another_citizens_photo_is_a_conflict(citizen, neighbor):
    assert post_report_photo(neighbor, id=upload_report_photo(citizen)).status_code == 409


def test_another_citizens_photo_cannot_be_attached(citizen, neighbor):
    response = post_report(neighbor, photo_ids=[upload_report_photo(citizen)])

    assert get_field_errors(response) == {"photo_ids": "photo_not_found"}


def test_photo_belongs_to_one_report(citizen):
    photo_ids = [upload_report_photo(citizen)]
    file_report(citizen, photo_ids=photo_ids)

    response = post_report(citizen, photo_ids=photo_ids)

    assert get_field_errors(response) == {"photo_ids": "photo_already_used"}


def test_thirty_concurrent_uploads_store_exactly_24(citizen):
    responses = run_concurrently(lambda _: post_report_photo(citizen), 30)

    assert Counter(response.status_code for response in responses) == {201: 24, 422: 6}
    assert get_field_errors(post_report_photo(citizen)) == {"file": "too_many_pending_photos"}


def test_attached_photos_do_not_count_towards_the_limit(citizen):
    photo_ids = [upload_report_photo(citizen) for _ in range(24)]

    file_report(citizen, photo_ids=photo_ids[:1])

    assert post_report_photo(citizen).status_code == 201


def test_unattached_photo_is_purged_after_7_days(citizen, clock, services, list_photo_files):
    photo_id = upload_report_photo(citizen)
    clock.advance(days=7, seconds=1)

    purge_unattached_photos(services)

    assert list_photo_files() == []
    response = post_report(citizen, photo_ids=[photo_id])
    assert get_field_errors(response) == {"photo_ids": "photo_not_found"}


def test_purge_keeps_attached_and_recent_photos(citizen, clock, services, list_photo_files):
    file_report(citizen)
    clock.advance(days=2)
    upload_report_photo(citizen)
    clock.advance(days=6)

    purge_unattached_photos(services)

    assert len(list_photo_files()) == 4
