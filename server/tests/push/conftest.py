"""A loopback HTTP server that follows the documented contract of Expo's push service."""

import json
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest

from tilik.push.expo import ExpoPushSender


class ExpoHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        status, data = self.server.create_answer(self.path, body)
        if status == "disconnect":
            return
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(data).encode())

    def log_message(self, *_arguments):
        pass


class ExpoServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), ExpoHandler)
        self.outage_status = None
        self.foreign_tokens = set()
        self.ticket_errors = {}
        self.receipt_errors = {}
        self.has_receipts = True
        self.accepted_messages = []
        self.batch_sizes = []

    def create_answer(self, path, body):
        if self.outage_status:
            return self.outage_status, {"errors": [{"code": "UNAVAILABLE"}]}
        if path == "/push/getReceipts":
            ticket_ids = body["ids"] if self.has_receipts else []
            return 200, {"data": {key: self.create_receipt(key) for key in ticket_ids}}
        if len(body) > 100 or any(message["to"] in self.foreign_tokens for message in body):
            return 400, {"errors": [{"code": "PUSH_TOO_MANY_EXPERIENCE_IDS"}]}
        self.batch_sizes.append(len(body))
        return 200, {"data": [self.create_ticket(message) for message in body]}

    def create_ticket(self, message):
        if error := self.ticket_errors.get(message["to"]):
            return {"status": "error", "message": error, "details": {"error": error}}
        self.accepted_messages.append(message)
        return {"status": "ok", "id": message["to"]}

    def create_receipt(self, ticket_id):
        if error := self.receipt_errors.get(ticket_id):
            return {"status": "error", "message": error, "details": {"error": error}}
        return {"status": "ok"}


@pytest.fixture
def expo():
    with ExpoServer() as server:
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture
def push_sender(settings, expo):
    url = f"http://127.0.0.1:{expo.server_port}/push"
    return ExpoPushSender(settings.model_copy(update={"expo_push_url": url}))
