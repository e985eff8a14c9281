"""500 concurrent connections of mixed reads and writes."""

import asyncio
from collections import Counter
from random import Random

import httpx
from sqlmodel import Session, func, select

from tests.support.reports import create_report_body
from tilik.alerts.models import Alert

DECREASE = {"actual_pct": 1, "note": "Koreksi hasil opname lapangan"}


async def send_at_once(base_url, requests):
    """Send each (label, user, method, path, body) on a connection of its own."""
    limits = httpx.Limits(max_connections=None, max_keepalive_connections=0)
    async with httpx.AsyncClient(
        base_url=base_url, limits=limits, timeout=180, trust_env=False
    ) as client:

        async def send(label, user, method, path, body):
            response = await client.request(method, path, json=body, headers=user.headers)
            return label, response.status_code

        return Counter(await asyncio.gather(*(send(*request) for request in requests)))


def test_crowd_gets_exact_limits_and_one_alert(
    services, client, create_user, viewer, admin, project
):
    path = f"/projects/{project['id']}"
    requests = [
        *[("list", viewer, "GET", "/projects", None)] * 100,
        *[("detail", viewer, "GET", path, None)] * 150,
        *[("staff detail", admin, "GET", path, None)] * 50,
        *[("update", admin, "POST", f"{path}/updates", DECREASE)] * 50,
    ]
    for citizen in [create_user("citizen") for _ in range(10)]:
        requests += [("comment", citizen, "POST", f"{path}/comments", {"body": "Kapan?"})] * 10
        requests += [
            ("report", citizen, "POST", "/reports", create_report_body(citizen)) for _ in range(5)
        ]
    Random(8).shuffle(requests)

    outcomes = asyncio.run(send_at_once(client.base_url, requests))

    assert outcomes == {
        ("list", 200): 100,
        ("detail", 200): 150,
        ("staff detail", 200): 50,
        ("update", 201): 50,
        ("comment", 201): 50,
        ("comment", 429): 50,
        ("report", 201): 30,
        ("report", 429): 20,
    }
    with Session(services.engine) as session:
        is_own = Alert.recipient_id == admin.profile.id
        alert_counts = session.exec(
            select(Alert.kind, func.count()).where(is_own).group_by(Alert.kind)
        )
        assert dict(alert_counts.all()) == {"project_late": 1, "new_report": 30}
