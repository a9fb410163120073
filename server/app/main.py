import gc
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

import httpx
from fastapi import FastAPI

from app.access_log import AccessLogMiddleware
from app.api import create_api
from app.auth.id_tokens import IdTokenVerifier
from app.body_limit import BodyTooLargeMiddleware
from app.config import ServerSettings, load_settings
from app.database import Database
from app.error_handlers import register_error_handlers
from app.photos.storage import PhotoStorage
from app.rate_limits import AddressRateLimiter
from app.resources import Resources
from app.sync.notifications import ChangeListener

logger = logging.getLogger(__name__)

QUERY_TIMEOUT_SECONDS = 10

UVICORN_OPTIONS: dict[str, Any] = {
    "access_log": False,
    "server_header": False,
    # An idle device repeats the same pull URL, and a photo's 404 is temporary.
    "headers": [("Cache-Control", "no-store")],
    "timeout_graceful_shutdown": 20,
    # The only message that a client sends is its session token.
    "ws_max_size": 1024,
    "ws_per_message_deflate": False,
}


def create_app(
    settings: ServerSettings | None = None, key_transport: httpx.AsyncBaseTransport | None = None
) -> FastAPI:
    """Create the application. `key_transport` carries the requests for the platforms' keys."""
    settings = settings or load_settings(ServerSettings)

    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[dict[str, Resources]]:
        async with (
            Database(
                settings.database_url, settings.database_pool_size, QUERY_TIMEOUT_SECONDS
            ) as database,
            ChangeListener(settings.database_url) as change_listener,
            httpx.AsyncClient(transport=key_transport) as http_client,
        ):
            resources = Resources(
                settings=settings,
                database=database,
                change_listener=change_listener,
                photo_storage=PhotoStorage(settings.photo_directory),
                id_token_verifier=IdTokenVerifier(settings.client_ids, http_client),
                session_rate_limiter=AddressRateLimiter(settings.session_requests_per_minute),
                event_rate_limiter=AddressRateLimiter(settings.event_requests_per_minute),
            )
            # Full collections, which large pulls trigger, then skip the imported modules.
            gc.freeze()
            logger.info("Worker started")
            yield {"resources": resources}
        logger.info("Worker stopped")

    app = create_api(manage_resources)
    register_error_handlers(app)
    app.add_middleware(BodyTooLargeMiddleware)
    app.add_middleware(AccessLogMiddleware)
    return app
