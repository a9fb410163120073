from enum import StrEnum
from uuid import UUID

from pydantic import Field

from app.schemas import ApiModel, ResponseModel


class Provider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class SessionRequest(ApiModel):
    provider: Provider
    id_token: str = Field(min_length=1, max_length=8192)
    nonce: str = Field(
        min_length=1,
        max_length=256,
        description="The value whose SHA-256 hex digest is the `nonce` claim of `idToken`.",
    )


class SessionResponse(ResponseModel):
    session_token: str
    account_id: UUID
