from tests.support.files import create_photo

# In Sumurboto, Banyumanik. 0.0001 degrees of latitude are 11.1 m.
LAT, LNG = -7.0512, 110.4251


def post_report_photo(citizen, **fields):
    files = {"file": ("photo.jpg", create_photo(), "image/jpeg")}
    return citizen.post("/report-photos", files=files, data=fields)


def upload_report_photo(citizen):
    response = post_report_photo(citizen)
    assert response.status_code == 201, response.text
    return response.json()["id"]


def create_report_body(citizen, **overrides):
    """Uploads one photo as `citizen`, unless `photo_ids` is given."""
    if "photo_ids" not in overrides:
        overrides["photo_ids"] = [upload_report_photo(citizen)]
    return {
        "category": "road",
        "description": "Lubang dalam di depan pasar",
        "lat": LAT,
        "lng": LNG,
    } | overrides


def post_report(citizen, **overrides):
    return citizen.post("/reports", json=create_report_body(citizen, **overrides))


def file_report(citizen, **overrides):
    response = post_report(citizen, **overrides)
    assert response.status_code == 201, response.text
    return response.json()


def set_report_status(staff, report, status, note=None):
    response = staff.patch(f"/reports/{report['id']}", json={"status": status, "staff_note": note})
    assert response.status_code == 200, response.text
    return response.json()


def read_report(viewer, report):
    response = viewer.get(f"/reports/{report['id']}")
    assert response.status_code == 200, response.text
    return response.json()


def list_triage(staff, **params):
    response = staff.get("/reports/triage", params=params)
    assert response.status_code == 200, response.text
    return response.json()["items"]


def get_ids(records):
    return [record["id"] for record in records]
