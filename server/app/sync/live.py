"""The live connection: tells a device when to pull, and carries no row data."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status

from app.auth.sessions import find_session
from app.database import Database, DatabaseUnavailableError
from app.sync.notifications import ChangeListener

AUTHENTICATION_TIMEOUT_SECONDS = 10
INVALID_SESSION_CLOSE_CODE = 4401


async def serve_live_connection(
    websocket: WebSocket, database: Database, listener: ChangeListener
) -> None:
    await websocket.accept()
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    except TimeoutError:
        # Not 4401: a slow network must not sign the device out.
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return
    if message["type"] == "websocket.disconnect":
        return

    async with asyncio.TaskGroup() as tasks:
        token = message.get("text") or ""
        sender = tasks.create_task(send_until_closed(websocket, database, listener, token))
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        sender.cancel()


async def send_until_closed(
    websocket: WebSocket, database: Database, listener: ChangeListener, token: str
) -> None:
    with suppress(WebSocketDisconnect):
        try:
            await send_changes(websocket, database, listener, token)
        except DatabaseUnavailableError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        else:
            await websocket.close(INVALID_SESSION_CLOSE_CODE)


async def send_changes(
    websocket: WebSocket, database: Database, listener: ChangeListener, token: str
) -> None:
    """Send one message now and one after each change. Return once `token` is invalid."""
    session = await find_session(database, token)
    if session is None:
        return
    notified_changed_at = None
    with listener.subscribe(session.account_id) as wakeup:
        # Each read follows the subscription, so no change or revocation falls between them.
        while session := await find_session(database, token):
            if session.last_changed_at != notified_changed_at:
                notified_changed_at = session.last_changed_at
                await websocket.send_json({"type": "changed"})
            await wakeup.wait()
            wakeup.clear()
