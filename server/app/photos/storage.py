"""Photo files, at `<root>/<account id>/<photo id>.jpg`."""

import asyncio
import os
from contextlib import suppress
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

PHOTO_SUFFIX = ".jpg"
PARTIAL_SUFFIX = ".partial"


def flush_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def delete_directory(directory: Path) -> None:
    """Unlike `shutil.rmtree`, continue when a concurrent request removes or adds a file."""
    for path in list(directory.glob("*")):
        path.unlink(missing_ok=True)
    # An upload in flight may have added a file, which it deletes on finding no row.
    with suppress(OSError):
        directory.rmdir()


class PhotoStorage:
    def __init__(self, root: Path) -> None:
        self.root = root

    def get_path(self, account_id: UUID, photo_id: str) -> Path:
        return self.root / str(account_id) / f"{UUID(photo_id)}{PHOTO_SUFFIX}"

    async def has_file(self, account_id: UUID, photo_id: str) -> bool:
        return await aiofiles.os.path.exists(self.get_path(account_id, photo_id))

    async def read_file(self, account_id: UUID, photo_id: str) -> bytes | None:
        try:
            async with aiofiles.open(self.get_path(account_id, photo_id), "rb") as file:
                return await file.read()
        except FileNotFoundError:
            return None

    async def write_file(self, account_id: UUID, photo_id: str, content: bytes) -> None:
        """Write atomically and durably: the path holds either no file or all of `content`."""
        path = self.get_path(account_id, photo_id)
        partial_path = path.with_name(f"{uuid4()}{PARTIAL_SUFFIX}")
        await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
        try:
            async with aiofiles.open(partial_path, "xb") as file:
                await file.write(content)
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())
            await aiofiles.os.replace(partial_path, path)
        finally:
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(partial_path)
        await asyncio.to_thread(flush_directory, path.parent)

    async def delete_file(self, account_id: UUID, photo_id: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self.get_path(account_id, photo_id))

    async def delete_account_files(self, account_id: UUID) -> None:
        await asyncio.to_thread(delete_directory, self.root / str(account_id))
