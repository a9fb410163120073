"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "backup_id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column(
            "last_changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("record_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("visit_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("photo_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("live_photo_count", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint("live_photo_count <= 1000", name=op.f("ck_accounts_live_photo_count")),
        sa.CheckConstraint("photo_count <= 50000", name=op.f("ck_accounts_photo_count")),
        sa.CheckConstraint("record_count <= 1000", name=op.f("ck_accounts_record_count")),
        sa.CheckConstraint("visit_count <= 50000", name=op.f("ck_accounts_visit_count")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
    )
    op.create_table(
        "event_counters",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("screen", sa.Text(), nullable=False),
        sa.Column("event_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("day", "kind", "screen", name=op.f("pk_event_counters")),
    )
    op.create_table(
        "orphan_files",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("photo_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column(
            "detected_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("account_id", "photo_id", name=op.f("pk_orphan_files")),
    )
    op.create_table(
        "sent_reports",
        sa.Column("day", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("day", name=op.f("pk_sent_reports")),
    )
    op.create_table(
        "photos",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("shrine_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.Text(collation="C"), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.Text(collation="C"), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_photos_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("pk_photos")),
    )
    op.create_index(
        op.f("ix_photos_account_id_changed_at"),
        "photos",
        ["account_id", "changed_at"],
        unique=False,
    )
    op.create_table(
        "records",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("shrine_id", sa.Text(), nullable=False),
        sa.Column("visited", sa.Boolean(), nullable=False),
        sa.Column("seal", sa.Boolean(), nullable=False),
        sa.Column("wanted", sa.Boolean(), nullable=False),
        sa.Column("visited_updated_at", sa.Text(collation="C"), nullable=True),
        sa.Column("seal_updated_at", sa.Text(collation="C"), nullable=True),
        sa.Column("wanted_updated_at", sa.Text(collation="C"), nullable=True),
        sa.Column("updated_at", sa.Text(collation="C"), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_records_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "shrine_id", name=op.f("pk_records")),
    )
    op.create_index(
        op.f("ix_records_account_id_changed_at"),
        "records",
        ["account_id", "changed_at"],
        unique=False,
    )
    op.create_table(
        "sessions",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "last_used_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_sessions_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_account_id"), "sessions", ["account_id"], unique=False)
    op.create_table(
        "visits",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("shrine_id", sa.Text(), nullable=False),
        sa.Column("date", sa.Text(), nullable=True),
        sa.Column("precision", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.Text(collation="C"), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.Text(collation="C"), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_visits_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("pk_visits")),
    )
    op.create_index(
        op.f("ix_visits_account_id_changed_at"),
        "visits",
        ["account_id", "changed_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_visits_account_id_changed_at"), table_name="visits")
    op.drop_table("visits")
    op.drop_index(op.f("ix_sessions_account_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_records_account_id_changed_at"), table_name="records")
    op.drop_table("records")
    op.drop_index(op.f("ix_photos_account_id_changed_at"), table_name="photos")
    op.drop_table("photos")
    op.drop_table("sent_reports")
    op.drop_table("orphan_files")
    op.drop_table("event_counters")
    op.drop_table("accounts")
