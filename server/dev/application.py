"""The production application, plus a test login, event counts and CORS for the preview."""

from datetime import date
from pathlib import Path

import httpx
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import Field

from app.auth.schemas import Provider
from app.config import ServerSettings
from app.events.counters import get_current_day, sum_events
from app.main import create_app
from app.resources import AppResources
from app.schemas import ApiModel, ResponseModel
from dev.identity import CLIENT_ID, LocalIssuer, build_claims

PREVIEW_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1)(:\d+)?"
REQUESTS_PER_MINUTE = 100_000


class IdTokenRequest(ApiModel):
    subject: str = Field(min_length=1)
    nonce: str = Field(min_length=1, description="Becomes the `nonce` claim unchanged.")
    provider: Provider = Provider.APPLE


class IdTokenResponse(ResponseModel):
    id_token: str


class EventCount(ResponseModel):
    kind: str
    screen: str
    count: int


class EventCountsResponse(ResponseModel):
    events: list[EventCount]


def create_dev_settings(database_url: str, photo_directory: Path) -> ServerSettings:
    return ServerSettings(
        database_url=database_url,
        photo_directory=photo_directory,
        apple_client_id=CLIENT_ID,
        google_client_id=CLIENT_ID,
        session_requests_per_minute=REQUESTS_PER_MINUTE,
        event_requests_per_minute=REQUESTS_PER_MINUTE,
    )


def create_dev_app(settings: ServerSettings) -> FastAPI:
    issuer = LocalIssuer()
    app = create_app(settings, key_transport=httpx.MockTransport(issuer.serve_keys))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )

    @app.post("/dev/id-tokens")
    async def issue_id_token(body: IdTokenRequest) -> IdTokenResponse:
        claims = build_claims(body.provider, body.subject, body.nonce)
        return IdTokenResponse(id_token=issuer.sign_claims(claims))

    @app.get("/dev/event-counts")
    async def get_event_counts(resources: AppResources) -> EventCountsResponse:
        counts = await sum_events(resources.database, date(2000, 1, 1), get_current_day())
        return EventCountsResponse(
            events=[
                EventCount(kind=kind, screen=screen, count=count)
                for (kind, screen), count in counts.items()
            ]
        )

    return app
