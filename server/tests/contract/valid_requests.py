"""The query or body that makes each route's request valid, so that only access can refuse it."""

from tests.imports.requests import create_new_project_sheet
from tests.support.files import create_photo
from tests.support.projects import create_project_body
from tests.support.reports import create_report_body


def create_request_options(route, user, record_ids):
    project_id = record_ids["project_id"]
    photo = {"files": {"file": ("photo.jpg", create_photo())}}
    sheet = {"files": {"file": ("sheet.csv", create_new_project_sheet())}}
    position = {"lat": -7.05, "lng": 110.42}
    if route == "POST /reports":
        is_citizen = user.profile and not user.profile.is_staff
        overrides = {} if is_citizen else {"photo_ids": [project_id]}
        return {"json": create_report_body(user, **overrides)}
    json_bodies = {
        "POST /auth/login": {"email": "nobody@example.org", "password": "wrong"},
        "PUT /account/password": {"current_password": "wrong", "new_password": "a" * 10},
        "POST /devices": {"token": "ExponentPushToken[abc]"},
        "POST /staff": {"email": "new@example.org", "display_name": "New", "role": "supervisor"},
        "PATCH /staff/{staff_id}": {"active": False},
        "POST /projects": create_project_body(),
        "PATCH /projects/{project_id}": {"problem_flag": True},
        "POST /projects/{project_id}/updates": {"actual_pct": 45},
        "POST /projects/{project_id}/cameras": {"name": "A", "stream_url": "https://a.test/a.m3u8"},
        "PATCH /cameras/{camera_id}": {"active": False},
        "POST /projects/{project_id}/comments": {"body": "Terima kasih"},
        "PATCH /comments/{comment_id}": {"hidden": True},
        "PATCH /reports/{report_id}": {"status": "in_review"},
        "PATCH /alerts/{alert_id}": {"read": True},
        "POST /imports/publish": {"project_ids": [project_id]},
        "POST /imports/assign": {
            "project_ids": [project_id],
            "supervisor_ids": [record_ids["staff_id"]],
        },
    }
    other_options = {
        "GET /geo/search": {"params": {"q": "Tembalang"}},
        "GET /geo/reverse": {"params": position},
        "GET /reports/nearby": {"params": position | {"category": "road"}},
        "POST /media": photo
        | {"data": {"project_id": project_id, "kind": "photo", "source": "ground"}},
        "POST /report-photos": photo,
        "POST /imports/preview": sheet,
        "POST /imports/confirm": sheet,
        "POST /imports/refused-rows.xlsx": sheet,
    }
    return {"json": json_bodies[route]} if route in json_bodies else other_options.get(route, {})
