from fastapi import APIRouter, Request

from app.errors import ErrorCode, describe_errors
from app.events.counters import add_events, get_current_day
from app.events.schemas import EventBatch
from app.resources import AppResources

MAX_BODY_BYTES = 16 * 1024

router = APIRouter(tags=["events"])


@router.post(
    "/events",
    status_code=204,
    max_body_size=MAX_BODY_BYTES,
    responses=describe_errors(
        ErrorCode.BODY_TOO_LARGE,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.RATE_LIMITED,
        ErrorCode.DATABASE_UNAVAILABLE,
    ),
)
async def record_events(body: EventBatch, request: Request, resources: AppResources) -> None:
    """Add anonymous screen views and crashes to today's counters."""
    await resources.event_rate_limiter.count_request(request)
    await add_events(resources.database, get_current_day(), body.events)
