"""Daily counters, the only form in which events are stored."""

from collections import Counter
from collections.abc import Iterable
from datetime import date, datetime, timedelta, timezone

from sqlalchemy import Date, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from app.database import Database
from app.events.schemas import AnalyticsEvent
from app.models import EventCounterRow

JAPAN_TIME = timezone(timedelta(hours=9))
RETENTION_MONTHS = 13

# Keyed by event kind and screen name.
EventCounts = Counter[tuple[str, str]]


def get_current_day() -> date:
    return datetime.now(JAPAN_TIME).date()


async def add_events(database: Database, day: date, events: Iterable[AnalyticsEvent]) -> None:
    counts = EventCounts()
    for event in events:
        counts[event.kind, event.screen] += event.count
    # Concurrent batches lock their rows in the same order, so they cannot deadlock.
    statement = insert(EventCounterRow).values(
        [
            {"day": day, "kind": kind, "screen": screen, "event_count": count}
            for (kind, screen), count in sorted(counts.items())
        ]
    )
    async with database.connect() as connection:
        await connection.execute(
            statement.on_conflict_do_update(
                index_elements=["day", "kind", "screen"],
                set_={"event_count": EventCounterRow.event_count + statement.excluded.event_count},
            )
        )


async def sum_events(database: Database, first_day: date, last_day: date) -> EventCounts:
    async with database.connect() as connection:
        rows = await connection.execute(
            select(
                EventCounterRow.kind, EventCounterRow.screen, func.sum(EventCounterRow.event_count)
            )
            .where(EventCounterRow.day.between(first_day, last_day))
            .group_by(EventCounterRow.kind, EventCounterRow.screen)
            .order_by(EventCounterRow.kind, EventCounterRow.screen)
        )
    return EventCounts({(kind, screen): int(total) for kind, screen, total in rows})


async def delete_old_counters(database: Database, today: date) -> int:
    first_kept_day = literal(today, Date) - func.make_interval(0, RETENTION_MONTHS)
    async with database.connect() as connection:
        result = await connection.execute(
            delete(EventCounterRow).where(EventCounterRow.day < first_kept_day)
        )
    return result.rowcount
