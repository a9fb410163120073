from datetime import date
from typing import NamedTuple

from app.database import Database
from app.events.counters import sum_events
from app.events.schemas import EventKind

SECTION_TITLES = {EventKind.CRASH: "Crashes", EventKind.SCREEN_VIEW: "Screen views"}


class UsageReport(NamedTuple):
    title: str
    body: str


async def build_usage_report(database: Database, first_day: date, last_day: date) -> UsageReport:
    """Return the crashes and screen views by screen, the most frequent first."""
    counts = await sum_events(database, first_day, last_day)
    totals, sections = [], []
    for section_kind, section_title in SECTION_TITLES.items():
        rows = [
            (screen, count)
            for (kind, screen), count in counts.most_common()
            if kind == section_kind
        ]
        total = f"{section_title}: {sum(count for _, count in rows):,}"
        totals.append(total.lower())
        lines = [f"  {screen:<16}{count:>12,}" for screen, count in rows]
        sections.append("\n".join([total, *lines]))
    period = f"{first_day}" if first_day == last_day else f"{first_day} to {last_day}"
    return UsageReport(
        title=f"Ichinomichi usage, {period} JST ({', '.join(totals)})", body="\n\n".join(sections)
    )
