"""The merge rules, as one upsert statement for each table.

A pushed row that differs from the stored one always gets a new `changed_at`, even when it loses
the merge, so the device that pushed it pulls the winner. An identical row changes nothing.
"""

from collections.abc import Callable, Mapping
from typing import Any

from sqlalchemy import (
    ColumnCollection,
    ColumnElement,
    Executable,
    Text,
    bindparam,
    case,
    cast,
    column,
    func,
    literal_column,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import JSON, Insert, insert

from app.models import AccountRow, PhotoRow, RecordRow, SyncedRow, VisitRow
from app.sync.changes import LOCKED_ACCOUNT, NEXT_CHANGED_AT, build_write

FLAGS = ("visited", "seal", "wanted")

Columns = ColumnCollection[str, Any]
# Maps the stored and the incoming row to the condition under which each incoming column wins.
MergeRule = Callable[[Columns, Columns], Mapping[str, ColumnElement[bool]]]


def merge_record(stored: Columns, incoming: Columns) -> dict[str, ColumnElement[bool]]:
    """Each flag comes from its later timestamp. Null is earliest, and on a tie true wins."""
    conditions = {"updated_at": incoming.updated_at > stored.updated_at}
    for flag in FLAGS:
        timestamp_name = f"{flag}_updated_at"
        incoming_rank = tuple_(func.coalesce(incoming[timestamp_name], ""), incoming[flag])
        stored_rank = tuple_(func.coalesce(stored[timestamp_name], ""), stored[flag])
        conditions[flag] = conditions[timestamp_name] = incoming_rank > stored_rank
    return conditions


def merge_visit(stored: Columns, incoming: Columns) -> dict[str, ColumnElement[bool]]:
    """The whole row with the greater `updated_at` wins. On a tie the stored row stays."""
    names = ("shrine_id", "date", "precision", "note", "created_at", "updated_at", "deleted")
    return dict.fromkeys(names, incoming.updated_at > stored.updated_at)


def merge_photo(stored: Columns, incoming: Columns) -> dict[str, ColumnElement[bool]]:
    """A tombstone wins over any live row. Otherwise the greater `updated_at` wins."""
    incoming_rank = tuple_(incoming.deleted, incoming.updated_at)
    stored_rank = tuple_(stored.deleted, stored.updated_at)
    names = ("shrine_id", "created_at", "updated_at", "deleted")
    return dict.fromkeys(names, incoming_rank > stored_rank)


def build_upsert(model: type[SyncedRow], merge_rule: MergeRule) -> Insert:
    """Return the upsert of the parameter `rows`, a JSON array of objects keyed by column name."""
    stored = model.__table__.columns
    pushed_columns = [field for field in stored if field.name not in ("account_id", "changed_at")]
    rows = (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*(column(field.name, field.type) for field in pushed_columns))
        .render_derived(with_types=True)
    )
    statement = insert(model).from_select(
        [stored.account_id, stored.changed_at, *pushed_columns],
        select(LOCKED_ACCOUNT.c.id, NEXT_CHANGED_AT, rows).join_from(LOCKED_ACCOUNT, rows, true()),
    )
    incoming = statement.excluded
    conditions = merge_rule(stored, incoming)
    merged_values = {
        name: case((incoming_wins, incoming[name]), else_=stored[name])
        for name, incoming_wins in conditions.items()
    }
    return statement.on_conflict_do_update(
        index_elements=model.__table__.primary_key,
        set_={**merged_values, "changed_at": incoming.changed_at},
        where=tuple_(*(stored[name] for name in conditions)).is_distinct_from(
            tuple_(*(incoming[name] for name in conditions))
        ),
    )


def build_merge(model: type[SyncedRow], merge_rule: MergeRule, counter_name: str) -> Executable:
    """Return the write that merges `rows` and adds the new ones to the account's counter."""
    # PostgreSQL sets the system column xmax on a row that the upsert updated.
    is_inserted = (literal_column("xmax") == literal_column("0")).label("is_inserted")
    merged_rows = (
        build_upsert(model, merge_rule).returning(model.changed_at, is_inserted).cte("merged_rows")
    )
    inserted_count = select(func.count()).where(merged_rows.c.is_inserted).scalar_subquery()
    counter = AccountRow.__table__.columns[counter_name]
    return build_write(merged_rows, **{counter_name: counter + inserted_count})


MERGE_RECORDS = build_merge(RecordRow, merge_record, "record_count")
MERGE_VISITS = build_merge(VisitRow, merge_visit, "visit_count")
MERGE_PHOTOS = build_merge(PhotoRow, merge_photo, "photo_count")
