"""The objects that live as long as one server process, and the dependency that provides them."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from app.auth.id_tokens import IdTokenVerifier
from app.config import ServerSettings
from app.database import Database
from app.photos.storage import PhotoStorage
from app.rate_limits import AddressRateLimiter
from app.sync.notifications import ChangeListener


@dataclass(frozen=True)
class Resources:
    settings: ServerSettings
    database: Database
    change_listener: ChangeListener
    photo_storage: PhotoStorage
    id_token_verifier: IdTokenVerifier
    session_rate_limiter: AddressRateLimiter
    event_rate_limiter: AddressRateLimiter


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]
