from fastapi import APIRouter, Request

from app.auth import accounts, sessions
from app.auth.dependencies import SESSION_ERRORS, CurrentSession
from app.auth.schemas import SessionRequest, SessionResponse
from app.errors import ErrorCode, describe_errors
from app.resources import AppResources

MAX_BODY_BYTES = 16 * 1024

router = APIRouter(tags=["auth"])


@router.post(
    "/sessions",
    max_body_size=MAX_BODY_BYTES,
    responses=describe_errors(
        ErrorCode.PROVIDER_NOT_CONFIGURED,
        ErrorCode.INVALID_ID_TOKEN,
        ErrorCode.BODY_TOO_LARGE,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.RATE_LIMITED,
        ErrorCode.DATABASE_UNAVAILABLE,
        ErrorCode.IDENTITY_PROVIDER_UNAVAILABLE,
    ),
)
async def create_session(
    body: SessionRequest, request: Request, resources: AppResources
) -> SessionResponse:
    """Exchange a platform ID token for a session token. The first call creates the account."""
    await resources.session_rate_limiter.count_request(request)
    subject = await resources.id_token_verifier.verify_token(
        body.provider, body.id_token, body.nonce
    )
    account_id = accounts.derive_account_id(body.provider, subject)
    session_token = await sessions.create_session(resources.database, account_id)
    return SessionResponse(session_token=session_token, account_id=account_id)


@router.delete("/sessions/current", status_code=204, responses=describe_errors(*SESSION_ERRORS))
async def delete_session(session: CurrentSession, resources: AppResources) -> None:
    """Sign this device out."""
    await sessions.revoke_session(resources.database, session)


@router.delete("/account", status_code=204, responses=describe_errors(*SESSION_ERRORS))
async def delete_account(session: CurrentSession, resources: AppResources) -> None:
    """Delete the backup with its photo files, and revoke every session of the account."""
    await accounts.delete_account(resources.database, resources.photo_storage, session.account_id)
