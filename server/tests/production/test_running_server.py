"""`tilik serve` with two workers, in a process of its own."""

import json
import os
import socket
import subprocess
import sys
from contextlib import contextmanager

import httpx
import pytest

WORKER_COUNT = 2


class RunningServer:
    def __init__(self, process, port, client):
        self.process = process
        self.port = port
        self.client = client

    def read_log_record(self, **expected_fields):
        """Block until the server logs a record with `expected_fields`. Every line must be JSON."""
        records = map(json.loads, self.process.stdout)
        return next(record for record in records if expected_fields.items() <= record.items())


@contextmanager
def run_server(environment):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    command = [sys.executable, "-c", "from tilik.cli import cli; cli()", "serve"]
    with (
        subprocess.Popen(
            [*command, f"--port={port}", f"--workers={WORKER_COUNT}"],
            env=os.environ | environment,
            stdout=subprocess.PIPE,
            text=True,
        ) as process,
        httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=60, trust_env=False) as client,
    ):
        try:
            server = RunningServer(process, port, client)
            for _ in range(WORKER_COUNT):
                server.read_log_record(event="Application startup complete.")
            yield server
        finally:
            process.terminate()
            process.communicate()


@pytest.fixture(scope="module")
def server(production_environment):
    with run_server(production_environment) as server:
        yield server


def fail_sign_in(server, client_address):
    return server.client.post(
        "/auth/login",
        json={"email": "nobody@example.org", "password": "wrong password"},
        headers={"X-Forwarded-For": client_address},
    )


def test_there_is_no_dev_route(server):
    assert server.client.post("/dev/citizens", json={"display_name": "Siti"}).status_code == 404


def test_there_is_no_cors(server):
    response = server.client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "access-control-allow-origin" not in response.headers


def test_responses_require_https(server):
    assert server.client.get("/app/").headers["strict-transport-security"] == "max-age=31536000"


def test_a_request_is_logged_under_its_id_without_its_values(server):
    response = server.client.get(
        "/projects/7b1c6f0e-3d5a-4b8e-9c21-0f4a6d2e8b13?signature=secret",
        headers={"Authorization": "Bearer secret"},
    )

    record = server.read_log_record(request_id=response.headers["x-request-id"])

    del record["timestamp"], record["duration_ms"], record["request_id"]
    assert record == {
        "event": "request",
        "level": "info",
        "method": "GET",
        "route": "/projects/{project_id}",
        "status_code": 401,
    }


def test_clients_behind_the_proxy_have_separate_sign_in_limits(server):
    for _ in range(10):
        fail_sign_in(server, "192.0.2.1")

    assert fail_sign_in(server, "192.0.2.1").status_code == 429
    assert fail_sign_in(server, "192.0.2.2").status_code == 401


def test_shutdown_finishes_a_request_in_flight(production_environment):
    body = b'{"email": "late@example.org", "password": "wrong password"}'
    head = (
        "POST /auth/login HTTP/1.1\r\nHost: tilik.test\r\nContent-Type: application/json\r\n"
        f"Content-Length: {len(body)}\r\nExpect: 100-continue\r\n\r\n"
    )
    with (
        run_server(production_environment) as server,
        socket.create_connection(("127.0.0.1", server.port), timeout=60) as connection,
    ):
        connection.sendall(head.encode())
        assert connection.recv(1024).startswith(b"HTTP/1.1 100")
        server.process.terminate()
        server.read_log_record(event="Waiting for connections to close. (CTRL+C to force quit)")

        connection.sendall(body)

        assert connection.recv(1024).startswith(b"HTTP/1.1 401")
        assert server.process.wait(timeout=60) == 0
