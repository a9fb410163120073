"""The rows that devices exchange, and the bodies of `GET /sync` and `PUT /sync`."""

import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, StringConstraints, model_validator

from app.schemas import ApiModel, Omittable, ResponseModel

MAX_PUSH_ROWS = 500
MAX_NOTE_LENGTH = 500
# The app refuses a whole pulled page that has an earlier date or timestamp.
MIN_YEAR = 600

Precision = Literal["day", "month", "year", "unknown"]
PRECISION_BY_DATE_LENGTH: dict[int, Precision] = {0: "unknown", 4: "year", 7: "month", 10: "day"}


def validate_timestamp(value: str) -> str:
    try:
        instant = datetime.datetime.fromisoformat(value)
    except ValueError:
        raise ValueError("timestamp does not exist in the calendar") from None
    if instant.year < MIN_YEAR:
        raise ValueError(f"timestamp must not be before the year {MIN_YEAR}")
    return value


def validate_visit_date(value: str) -> str:
    try:
        first_day = datetime.date.fromisoformat(f"{value}-01-01"[:10])
    except ValueError:
        raise ValueError("date does not exist in the calendar") from None
    if first_day.year < MIN_YEAR:
        raise ValueError(f"date must not be before the year {MIN_YEAR}")
    return value


# UTC with milliseconds. The width is fixed, so text order equals time order.
Timestamp = Annotated[
    str,
    StringConstraints(
        pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$"
    ),
    AfterValidator(validate_timestamp),
    Field(examples=["2027-01-11T02:30:00.000Z"]),
]
VisitDate = Annotated[
    str,
    StringConstraints(pattern=r"^[0-9]{4}(-[0-9]{2}){0,2}$"),
    AfterValidator(validate_visit_date),
]
# PostgreSQL cannot store NUL. Pydantic rejects a lone surrogate in any constrained string.
Note = Annotated[str, StringConstraints(max_length=MAX_NOTE_LENGTH, pattern=r"^[^\x00]*$")]
ShrineId = Annotated[str, StringConstraints(pattern=r"^[a-z0-9-]{1,64}$")]
UUID_PATTERN = r"^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$"
RowId = Annotated[str, StringConstraints(pattern=UUID_PATTERN)]


class FlagUpdatedAt(ApiModel):
    """When each flag was last written; null until its first write."""

    visited: Timestamp | None
    seal: Timestamp | None
    wanted: Timestamp | None


class ShrineRecord(ApiModel):
    """The flags of one shrine. Responses always have `flagUpdatedAt`.

    In a request without it, all three flags count as written at `updatedAt`.
    """

    shrine_id: ShrineId
    visited: StrictBool
    seal: StrictBool
    wanted: StrictBool
    updated_at: Timestamp
    flag_updated_at: Omittable[FlagUpdatedAt] = None


class Visit(ApiModel):
    """One visit. A tombstone has precision `unknown`, no date and no note."""

    id: RowId
    shrine_id: ShrineId
    date: Omittable[VisitDate] = None
    precision: Precision
    note: Omittable[Note] = None
    created_at: Timestamp
    updated_at: Timestamp
    deleted: StrictBool

    @model_validator(mode="after")
    def normalize_content(self) -> Self:
        if self.deleted:
            self.date, self.precision, self.note = None, "unknown", None
        elif self.precision != PRECISION_BY_DATE_LENGTH[len(self.date or "")]:
            raise ValueError("precision does not match the format of date")
        return self


class SealPhoto(ApiModel):
    """The row of one photo. Its file is at `/photos/{id}`, and its tombstone is final."""

    id: RowId
    shrine_id: ShrineId
    created_at: Timestamp
    updated_at: Timestamp
    deleted: StrictBool


class PushRequest(ApiModel):
    """At most 500 rows in total, each key at most once."""

    records: list[ShrineRecord] = Field(max_length=MAX_PUSH_ROWS, fail_fast=True)
    visits: list[Visit] = Field(max_length=MAX_PUSH_ROWS, fail_fast=True)
    photos: list[SealPhoto] = Field(default_factory=list, max_length=MAX_PUSH_ROWS, fail_fast=True)

    @property
    def row_count(self) -> int:
        return len(self.records) + len(self.visits) + len(self.photos)

    @model_validator(mode="after")
    def validate_batch(self) -> Self:
        if self.row_count > MAX_PUSH_ROWS:
            raise ValueError(f"records, visits and photos exceed {MAX_PUSH_ROWS} rows in total")
        key_count = (
            len({record.shrine_id for record in self.records})
            + len({visit.id for visit in self.visits})
            + len({photo.id for photo in self.photos})
        )
        if key_count < self.row_count:
            raise ValueError("records, visits or photos contain a duplicate key")
        return self


class PullResponse(ResponseModel):
    records: list[ShrineRecord]
    visits: list[Visit]
    photos: list[SealPhoto]
    cursor: datetime.datetime = Field(description="The `since` of the next pull. Opaque.")
    has_more: bool
    backup_id: UUID = Field(description="Changes when the backup was restored or recreated.")
