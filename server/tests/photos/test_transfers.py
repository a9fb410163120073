import errno
import os
import socket
import tempfile
from concurrent.futures import ThreadPoolExecutor

import pytest

from app.photos import transfers
from app.photos.transfers import MAX_PHOTO_BYTES
from tests.support.device import get_error
from tests.support.rows import LATER, build_image, build_photo
from tests.support.sql import lock_account, wait_until_blocked

JPEG = build_image()


def raise_disk_full(*_arguments):
    raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))


def test_uploaded_file_reaches_the_other_device(device, second_device):
    photo = device.add_photo_row()

    assert device.upload_photo(photo, JPEG).status_code == 204

    response = second_device.download_photo(photo)
    assert (response.headers["Content-Type"], response.content) == ("image/jpeg", JPEG)


def test_upload_makes_the_row_change_again(device):
    photo = device.add_photo_row()
    cursor = device.pull_page()["cursor"]

    device.upload_photo(photo, JPEG)

    assert device.pull_page(cursor)["photos"] == [photo]


def test_repeated_upload_keeps_the_first_file(device):
    photo = device.add_photo()

    assert device.upload_photo(photo, build_image(color="blue")).status_code == 204

    assert device.download_photo(photo).content == JPEG


def test_file_is_stored_under_its_id_whatever_its_name(device, list_files):
    photo = device.add_photo_row()

    device.upload_photo(photo, JPEG, filename="../御朱印.html")

    assert list_files(device) == [f"{photo['id']}.jpg"]


def test_download_before_the_upload_is_photo_file_missing(device):
    assert get_error(device.download_photo(device.add_photo_row())) == (404, "photoFileMissing")


def test_transfers_without_a_row_are_photo_not_found(device):
    photo = build_photo()

    assert get_error(device.upload_photo(photo, JPEG)) == (404, "photoNotFound")
    assert get_error(device.download_photo(photo)) == (404, "photoNotFound")


def test_transfers_of_another_accounts_id_are_photo_not_found(device, other_account):
    photo = device.add_photo()

    assert get_error(other_account.upload_photo(photo, JPEG)) == (404, "photoNotFound")
    assert get_error(other_account.download_photo(photo)) == (404, "photoNotFound")


def test_same_id_in_another_account_has_its_own_file(device, other_account):
    photo = device.add_photo()

    other_account.push_rows(photos=[photo])

    assert get_error(other_account.download_photo(photo)) == (404, "photoFileMissing")


def test_another_accounts_tombstone_keeps_the_file(device, other_account):
    photo = device.add_photo()

    other_account.push_rows(photos=[{**photo, "deleted": True}])

    assert device.download_photo(photo).content == JPEG


def test_tombstone_deletes_the_file(device, list_files):
    photo = device.add_photo()

    device.push_rows(photos=[{**photo, "updatedAt": LATER, "deleted": True}])

    assert list_files(device) == []


def test_download_after_a_tombstone_is_photo_not_found(device):
    photo = device.add_photo()

    device.push_rows(photos=[{**photo, "updatedAt": LATER, "deleted": True}])

    assert get_error(device.download_photo(photo)) == (404, "photoNotFound")


def test_tombstone_during_the_upload_leaves_no_file(device, list_files, monkeypatch):
    photo = device.add_photo_row()

    def push_tombstone(content):
        device.push_rows(photos=[{**photo, "deleted": True}])
        return content

    monkeypatch.setattr(transfers, "sanitize_jpeg", push_tombstone)

    assert get_error(device.upload_photo(photo, JPEG)) == (404, "photoNotFound")
    assert list_files(device) == []


def test_account_deletion_during_the_upload_leaves_no_file(device, list_files, database_url):
    photo = device.add_photo_row()

    with (
        ThreadPoolExecutor(1) as executor,
        lock_account(database_url, device.account_id) as execute_in_transaction,
    ):
        upload = executor.submit(device.upload_photo, photo, JPEG)
        wait_until_blocked(database_url)
        execute_in_transaction(f"DELETE FROM accounts WHERE id = '{device.account_id}'; COMMIT")

    assert get_error(upload.result()) == (404, "photoNotFound")
    assert list_files(device) == []


def test_account_deletion_during_the_file_write_is_photo_not_found(device, monkeypatch):
    photo = device.add_photo_row()
    monkeypatch.setattr(os, "fsync", lambda _descriptor: device.send_request("DELETE", "/account"))

    assert get_error(device.upload_photo(photo, JPEG)) == (404, "photoNotFound")


def test_account_deletion_continues_past_a_concurrently_removed_file(
    device, list_files, monkeypatch
):
    device.add_photo()
    device.add_photo()
    unlink = os.unlink

    def unlink_twice(path, **options):
        unlink(path, **options)
        unlink(path, **options)

    monkeypatch.setattr(os, "unlink", unlink_twice)

    device.send_request("DELETE", "/account")

    assert list_files(device) == []


def test_interrupted_upload_stores_nothing(device, list_files):
    photo = device.add_photo_row()
    request = device.client.build_request("PUT", "/", files={"file": ("seal.jpg", JPEG)})
    body = request.read()
    head = (
        f"PUT /photos/{photo['id']} HTTP/1.1\r\nHost: localhost\r\n"
        f"Authorization: Bearer {device.token}\r\n"
        f"Content-Type: {request.headers['Content-Type']}\r\nContent-Length: {len(body)}\r\n\r\n"
    )

    with socket.create_connection((request.url.host, request.url.port)) as connection:
        connection.sendall(head.encode() + body[: len(body) // 2])
        connection.shutdown(socket.SHUT_WR)
        connection.recv(1024)

    assert list_files(device) == []


def test_full_disk_is_storage_full_and_leaves_no_file(device, list_files, monkeypatch):
    photo = device.add_photo_row()
    monkeypatch.setattr(os, "fsync", raise_disk_full)

    assert get_error(device.upload_photo(photo, JPEG)) == (507, "storageFull")
    assert list_files(device) == []


def test_upload_succeeds_after_a_failed_write(device, monkeypatch):
    photo = device.add_photo_row()
    with monkeypatch.context() as patch:
        patch.setattr(os, "fsync", raise_disk_full)
        device.upload_photo(photo, JPEG)

    device.upload_photo(photo, JPEG)

    assert device.download_photo(photo).content == JPEG


def test_full_temporary_directory_is_storage_full(device, monkeypatch):
    photo = device.add_photo_row()
    monkeypatch.setattr(tempfile.SpooledTemporaryFile, "rollover", raise_disk_full)

    response = device.upload_photo(photo, JPEG.ljust(2 * 1024 * 1024, b"\0"))

    assert get_error(response) == (507, "storageFull")


def test_file_at_the_size_limit_is_accepted(device):
    response = device.upload_photo(device.add_photo_row(), JPEG.ljust(MAX_PHOTO_BYTES, b"\0"))

    assert response.status_code == 204


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
def test_file_over_the_size_limit_is_refused(device, excess_bytes):
    content = JPEG.ljust(MAX_PHOTO_BYTES + excess_bytes, b"\0")

    assert get_error(device.upload_photo(device.add_photo_row(), content)) == (413, "bodyTooLarge")


def test_png_is_refused(device, list_files):
    response = device.upload_photo(device.add_photo_row(), build_image("PNG"))

    assert get_error(response) == (415, "invalidPhoto")
    assert list_files(device) == []
