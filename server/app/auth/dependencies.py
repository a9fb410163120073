from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.sessions import InvalidSessionError, Session, find_session
from app.errors import ErrorCode
from app.resources import get_resources

SESSION_ERRORS = (ErrorCode.INVALID_SESSION, ErrorCode.DATABASE_UNAVAILABLE)

bearer_scheme = HTTPBearer(scheme_name="sessionToken", auto_error=False)


async def require_session(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    request: Request,
) -> Session:
    if credentials is None:
        raise InvalidSessionError
    resources = await get_resources(request)
    session = await find_session(resources.database, credentials.credentials)
    if session is None:
        raise InvalidSessionError
    return session


CurrentSession = Annotated[Session, Depends(require_session)]
