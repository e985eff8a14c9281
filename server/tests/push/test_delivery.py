import pytest
from sqlmodel import select

from tests.support.requests import get_field_errors, run_concurrently
from tilik.push.delivery import check_due_receipts, send_due_messages
from tilik.push.models import Device, OutboxMessage
from tilik.push.outbox import PushContent, PushText, enqueue_push
from tilik.transaction import open_transaction

CONTENT = PushContent("/alerts", PushText("Title", "Body"), PushText("Judul", "Isi"))


@pytest.fixture
def enqueue_messages(services):
    def enqueue_messages(*users, count=1):
        with open_transaction(services) as transaction:
            for _ in range(count):
                enqueue_push(transaction, [user.profile.id for user in users], CONTENT)

    return enqueue_messages


@pytest.fixture
def sent_token(services, admin, enqueue_messages, clock):
    """The token of a device whose one message was accepted 15 minutes ago."""
    token = admin.register_device()
    enqueue_messages(admin)
    send_due_messages(services)
    clock.advance(minutes=15)
    return token


def test_late_push_is_in_each_devices_language(services, expo, create_project, admin, supervisor):
    english_token, indonesian_token = admin.register_device("en"), supervisor.register_device("id")
    create_project(actual_pct=30, supervisor_ids=[supervisor.id])

    send_due_messages(services)

    assert {message["to"]: message["title"] for message in expo.accepted_messages} == {
        english_token: "Project is late",
        indonesian_token: "Proyek terlambat",
    }


def test_late_push_opens_the_project(services, expo, create_project, admin):
    admin.register_device()
    project = create_project(actual_pct=30)

    send_due_messages(services)

    assert expo.accepted_messages[0]["data"] == {"url": f"/projects/{project['id']}"}


def test_messages_go_in_batches_of_100(services, expo, admin, enqueue_messages):
    admin.register_device()
    enqueue_messages(admin, count=130)

    send_due_messages(services)

    assert expo.batch_sizes == [100, 30]


def test_concurrent_senders_send_each_message_once(services, expo, admin, enqueue_messages):
    admin.register_device()
    enqueue_messages(admin, count=30)

    run_concurrently(lambda _: send_due_messages(services), 4)

    assert len(expo.accepted_messages) == 30


@pytest.mark.parametrize("status", [429, 500, 503, "disconnect"])
def test_outage_delays_a_push(services, expo, admin, enqueue_messages, clock, status):
    admin.register_device()
    enqueue_messages(admin)
    expo.outage_status = status
    for _ in range(12):
        send_due_messages(services)
        clock.advance(hours=3)

    expo.outage_status = None
    send_due_messages(services)

    assert len(expo.accepted_messages) == 1


def test_failed_push_waits_before_its_retry(services, expo, admin, enqueue_messages):
    expo.ticket_errors[admin.register_device()] = "MessageRateExceeded"
    enqueue_messages(admin)

    send_due_messages(services)
    send_due_messages(services)

    assert expo.batch_sizes == [1]


def test_refused_token_does_not_lose_its_batch(services, expo, admin, supervisor, enqueue_messages):
    expo.foreign_tokens.add(supervisor.register_device())
    token = admin.register_device()
    enqueue_messages(admin, supervisor)

    send_due_messages(services)

    assert [message["to"] for message in expo.accepted_messages] == [token]


def test_400_is_not_retried(services, expo, admin, enqueue_messages, session):
    expo.foreign_tokens.add(admin.register_device())
    enqueue_messages(admin)

    send_due_messages(services)

    assert session.exec(select(OutboxMessage)).all() == []


def test_unregistered_device_in_a_ticket_is_removed(
    services, expo, admin, enqueue_messages, session
):
    expo.ticket_errors[admin.register_device()] = "DeviceNotRegistered"
    enqueue_messages(admin)

    send_due_messages(services)

    assert session.exec(select(Device)).all() == []


def test_unregistered_device_in_a_receipt_is_removed(services, expo, sent_token, session):
    expo.receipt_errors[sent_token] = "DeviceNotRegistered"

    check_due_receipts(services)

    assert session.exec(select(Device)).all() == []


def test_rate_exceeded_in_a_receipt_sends_again(services, expo, sent_token, clock):
    expo.receipt_errors[sent_token] = "MessageRateExceeded"
    check_due_receipts(services)
    clock.advance(minutes=1)

    send_due_messages(services)

    assert len(expo.accepted_messages) == 2


def test_ok_receipt_empties_the_outbox(services, sent_token, session):
    check_due_receipts(services)

    assert session.exec(select(OutboxMessage)).all() == []


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (24, 0)])
def test_missing_receipt_is_awaited_for_24_hours(
    services, expo, sent_token, clock, session, hours, expected_count
):
    expo.has_receipts = False
    clock.advance(hours=hours)

    check_due_receipts(services)

    assert len(session.exec(select(OutboxMessage)).all()) == expected_count


def test_sign_out_stops_pending_pushes(services, expo, admin, enqueue_messages):
    admin.register_device()
    enqueue_messages(admin)

    admin.post("/auth/logout")
    send_due_messages(services)

    assert expo.accepted_messages == []


def test_next_user_of_a_phone_gets_none_of_the_previous_users_pushes(
    services, expo, admin, citizen, enqueue_messages
):
    token = admin.register_device()
    enqueue_messages(admin)

    citizen.post("/devices", json={"token": token})
    enqueue_messages(admin)
    send_due_messages(services)

    assert expo.accepted_messages == []


def test_token_of_another_format_is_refused(admin):
    assert get_field_errors(admin.post("/devices", json={"token": "abc"})) == {"token": "invalid"}
