import hashlib
import json
from contextlib import contextmanager
from uuid import uuid4

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.rows import build_image, build_photo

NONCE = "nonce"
NONCE_CLAIM = hashlib.sha256(NONCE.encode()).hexdigest()
TABLES = ("records", "visits", "photos")


def get_error(response):
    return response.status_code, response.json()["error"]["code"]


def open_websocket(client):
    return connect(str(client.base_url.copy_with(scheme="ws", path="/sync/changes")), proxy=None)


def receive_message(websocket, timeout=10):
    return json.loads(websocket.recv(timeout))


def wait_for_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closed:
        websocket.recv(timeout=10)
    return closed.value.rcvd.code


class Device:
    """A signed-in API client. Devices with the same `subject` share an account."""

    def __init__(self, client, subject=None, provider="apple"):
        self.client = client
        self.subject = subject or uuid4().hex
        identity = {"provider": provider, "subject": self.subject, "nonce": NONCE_CLAIM}
        id_token = client.post("/dev/id-tokens", json=identity).json()["idToken"]
        credentials = {"provider": provider, "idToken": id_token, "nonce": NONCE}
        session = client.post("/sessions", json=credentials).raise_for_status().json()
        self.token = session["sessionToken"]
        self.account_id = session["accountId"]

    def send_request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    def push_text(self, body):
        headers = {"Content-Type": "application/json"}
        return self.send_request("PUT", "/sync", content=body, headers=headers)

    def try_push_rows(self, **rows):
        # json.dumps escapes a lone surrogate, as JSON.stringify does.
        return self.push_text(json.dumps({"records": [], "visits": [], **rows}))

    def push_rows(self, **rows):
        response = self.try_push_rows(**rows)
        assert response.status_code == 204, response.text

    def pull_page(self, since=None):
        parameters = {"since": since} if since else {}
        return self.send_request("GET", "/sync", params=parameters).raise_for_status().json()

    def pull_rows(self, since=None):
        page = self.pull_page(since)
        return [row for table in TABLES for row in page[table]]

    def upload_photo(self, photo, content, filename="seal.jpg"):
        files = {"file": (filename, content, "image/jpeg")}
        return self.send_request("PUT", f"/photos/{photo['id']}", files=files)

    def download_photo(self, photo):
        return self.send_request("GET", f"/photos/{photo['id']}")

    def add_photo_row(self):
        photo = build_photo()
        self.push_rows(photos=[photo])
        return photo

    def add_photo(self):
        photo = self.add_photo_row()
        self.upload_photo(photo, build_image()).raise_for_status()
        return photo

    @contextmanager
    def watch_changes(self):
        """Yield an authenticated live connection whose first message has been read."""
        with open_websocket(self.client) as websocket:
            websocket.send(self.token)
            assert receive_message(websocket) == {"type": "changed"}
            yield websocket
