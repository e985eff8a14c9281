from uuid import uuid4

from tests.support.reports import file_report, post_report
from tilik.push.delivery import send_due_messages


def test_admin_with_a_temporary_password_gets_no_push(services, push_sender, citizen, create_user):
    create_user("admin", must_change_password=True).register_device()
    file_report(citizen)

    send_due_messages(services)

    assert push_sender.messages == []


def test_report_that_races_an_admins_deletion_can_be_repeated(citizen, monkeypatch):
    monkeypatch.setattr("tilik.reports.notifications.list_admin_ids", lambda _: [uuid4()])

    response = post_report(citizen)

    assert (response.status_code, response.headers.get("retry-after")) == (503, "5")
