from datetime import date, datetime
from typing import Annotated, ClassVar
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    DateTime,
    ForeignKey,
    Index,
    MetaData,
    Text,
    Uuid,
    func,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

# Device timestamps are only compared and returned, so they stay in their fixed-width wire
# format. The C collation orders that text by time.
DeviceTimestamp = Annotated[str, mapped_column(Text(collation="C"))]
TextUuid = Annotated[str, mapped_column(Uuid(as_uuid=False))]
RowCount = Annotated[int, mapped_column(server_default="0")]

# The greatest value of each counter of an account. Changing one needs a migration.
ACCOUNT_LIMITS = {
    "record_count": 1_000,
    "visit_count": 50_000,
    "photo_count": 50_000,
    "live_photo_count": 1_000,
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar = {str: Text, datetime: DateTime(timezone=True)}


class AccountRow(Base):
    __tablename__ = "accounts"
    __table_args__ = tuple(
        CheckConstraint(f"{counter} <= {limit}", name=counter)
        for counter, limit in ACCOUNT_LIMITS.items()
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    backup_id: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    # No row of the account has a greater `changed_at`.
    last_changed_at: Mapped[datetime] = mapped_column(server_default=func.now())
    record_count: Mapped[RowCount]
    # These two include tombstones.
    visit_count: Mapped[RowCount]
    photo_count: Mapped[RowCount]
    live_photo_count: Mapped[RowCount]


class SessionRow(Base):
    __tablename__ = "sessions"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    last_used_at: Mapped[datetime] = mapped_column(server_default=func.now())


class SyncedRow(Base):
    """The columns of every table that devices pull."""

    __abstract__ = True

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    updated_at: Mapped[DeviceTimestamp]
    # Assigned by the server: unique and strictly increasing within an account.
    changed_at: Mapped[datetime]


class RecordRow(SyncedRow):
    __tablename__ = "records"
    __table_args__ = (Index(None, "account_id", "changed_at"),)

    shrine_id: Mapped[str] = mapped_column(primary_key=True)
    visited: Mapped[bool]
    seal: Mapped[bool]
    wanted: Mapped[bool]
    visited_updated_at: Mapped[DeviceTimestamp | None]
    seal_updated_at: Mapped[DeviceTimestamp | None]
    wanted_updated_at: Mapped[DeviceTimestamp | None]


class VisitRow(SyncedRow):
    __tablename__ = "visits"
    __table_args__ = (Index(None, "account_id", "changed_at"),)

    id: Mapped[TextUuid] = mapped_column(primary_key=True)
    shrine_id: Mapped[str]
    date: Mapped[str | None]
    precision: Mapped[str]
    note: Mapped[str | None]
    created_at: Mapped[DeviceTimestamp]
    deleted: Mapped[bool]


class PhotoRow(SyncedRow):
    __tablename__ = "photos"
    __table_args__ = (Index(None, "account_id", "changed_at"),)

    id: Mapped[TextUuid] = mapped_column(primary_key=True)
    shrine_id: Mapped[str]
    created_at: Mapped[DeviceTimestamp]
    deleted: Mapped[bool]


class OrphanFileRow(Base):
    """A photo file that has had no live row since `detected_at`."""

    __tablename__ = "orphan_files"

    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    photo_id: Mapped[TextUuid] = mapped_column(primary_key=True)
    detected_at: Mapped[datetime] = mapped_column(server_default=func.now())


class EventCounterRow(Base):
    __tablename__ = "event_counters"

    day: Mapped[date] = mapped_column(primary_key=True)
    kind: Mapped[str] = mapped_column(primary_key=True)
    screen: Mapped[str] = mapped_column(primary_key=True)
    event_count: Mapped[int] = mapped_column(BigInteger)


class SentReportRow(Base):
    """A day whose usage report was mailed."""

    __tablename__ = "sent_reports"

    day: Mapped[date] = mapped_column(primary_key=True)
