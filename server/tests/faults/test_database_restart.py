"""MySQL goes away and comes back. A TCP relay stands for it, since tests share the server."""

import socket
import socketserver
import threading
from contextlib import suppress

import pytest
from sqlalchemy import make_url


def relay_bytes(source, target):
    with suppress(OSError):
        while data := source.recv(65536):
            target.sendall(data)
    with suppress(OSError):
        target.shutdown(socket.SHUT_RDWR)


class RelayHandler(socketserver.BaseRequestHandler):
    def handle(self):
        if not self.server.is_up:
            return
        with socket.create_connection(self.server.database_address) as database:
            self.server.connections.append(database)
            threading.Thread(target=relay_bytes, args=[self.request, database], daemon=True).start()
            relay_bytes(database, self.request)


class DatabaseRelay(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, url):
        super().__init__(("127.0.0.1", 0), RelayHandler)
        self.database_address = (url.host, url.port or 3306)
        self.url = url.set(host="127.0.0.1", port=self.server_address[1])
        self.connections = []
        self.is_up = True

    def stop_database(self):
        self.is_up = False
        for connection in self.connections:
            with suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)

    def start_database(self):
        self.is_up = True


@pytest.fixture
def relay(settings):
    with DatabaseRelay(make_url(settings.database_url)) as relay:
        threading.Thread(target=relay.serve_forever, daemon=True).start()
        yield relay
        relay.shutdown()


@pytest.fixture
def server_settings(settings, relay):
    database_url = relay.url.render_as_string(hide_password=False)
    return settings.model_copy(update={"database_url": database_url})


def test_outage_gives_a_503_and_no_stale_read(relay, viewer, admin, project):
    path = f"/projects/{project['id']}"
    viewer.get(path)

    relay.stop_database()

    responses = [
        viewer.get(path),
        viewer.get("/ready"),
        admin.post(f"{path}/updates", json={"actual_pct": 100}),
    ]
    errors = [(response.status_code, response.json()["code"]) for response in responses]
    assert errors == [(503, "database_unavailable")] * 3


def test_server_recovers_with_every_acknowledged_write(relay, viewer, admin, project):
    path = f"/projects/{project['id']}"
    admin.post(f"{path}/updates", json={"actual_pct": 99.5}).raise_for_status()
    relay.stop_database()
    admin.post(f"{path}/updates", json={"actual_pct": 99.7})

    relay.start_database()
    admin.post(f"{path}/updates", json={"actual_pct": 100}).raise_for_status()

    updates = viewer.get(path).json()["updates"]
    assert [update["actual_pct"] for update in updates] == [100, 99.5, 99]
