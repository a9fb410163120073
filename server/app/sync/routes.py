from typing import Annotated

from fastapi import APIRouter, Query, WebSocket
from pydantic import AwareDatetime
from pydantic.json_schema import SkipJsonSchema

from app.auth.dependencies import SESSION_ERRORS, CurrentSession
from app.errors import ErrorCode, describe_errors
from app.resources import AppResources
from app.sync.live import serve_live_connection
from app.sync.pull import read_changes
from app.sync.push import write_changes
from app.sync.schemas import PullResponse, PushRequest

MAX_PUSH_BYTES = 2 * 1024 * 1024

router = APIRouter(tags=["sync"])


@router.get(
    "/sync",
    responses=describe_errors(*SESSION_ERRORS, ErrorCode.INVALID_REQUEST),
)
async def pull_changes(
    session: CurrentSession,
    resources: AppResources,
    since: Annotated[
        AwareDatetime | SkipJsonSchema[None],
        Query(description="The `cursor` of the previous pull. Omit it to pull from the start."),
    ] = None,
) -> PullResponse:
    """Return one page of the rows that changed after `since`."""
    return await read_changes(resources.database, session, since)


@router.put(
    "/sync",
    status_code=204,
    max_body_size=MAX_PUSH_BYTES,
    responses=describe_errors(
        *SESSION_ERRORS,
        ErrorCode.RECORD_LIMIT_EXCEEDED,
        ErrorCode.VISIT_LIMIT_EXCEEDED,
        ErrorCode.PHOTO_LIMIT_EXCEEDED,
        ErrorCode.BODY_TOO_LARGE,
        ErrorCode.INVALID_REQUEST,
    ),
)
async def push_changes(body: PushRequest, session: CurrentSession, resources: AppResources) -> None:
    """Merge a batch of rows into the backup, all or nothing."""
    await write_changes(resources.database, session.account_id, body)
    for photo in body.photos:
        if photo.deleted:
            await resources.photo_storage.delete_file(session.account_id, photo.id)


@router.websocket("/sync/changes")
async def watch_changes(websocket: WebSocket, resources: AppResources) -> None:
    await serve_live_connection(websocket, resources.database, resources.change_listener)
