from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.errors import ErrorCode, describe_errors
from app.resources import AppResources
from app.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors(ErrorCode.DATABASE_UNAVAILABLE))
async def check_health(resources: AppResources) -> HealthResponse:
    """Check that the database answers."""
    async with resources.database.connect() as connection:
        await connection.execute(select(1))
    return HealthResponse(status="ok")
