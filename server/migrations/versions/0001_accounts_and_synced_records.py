"""Accounts and synced records"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "deleted_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_accounts")),
    )
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("plan", sa.Text(), nullable=False),
        sa.Column("studio_credits", sa.BigInteger(), nullable=False),
        sa.Column("credits_reset_at", sa.Date(), nullable=True),
        sa.Column("storefront_slug", sa.Text(), nullable=False),
        sa.Column("temperature_unit", sa.Text(), nullable=False),
        sa.Column("volume_unit", sa.Text(), nullable=False),
        sa.Column("length_unit", sa.Text(), nullable=False),
        sa.Column("weight_unit", sa.Text(), nullable=False),
        sa.Column("hardness_unit", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
        sa.UniqueConstraint("email", name=op.f("uq_profiles_email")),
        sa.UniqueConstraint("storefront_slug", name=op.f("uq_profiles_storefront_slug")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "ponds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("volume_l", sa.BigInteger(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("feeding_pct", sa.BigInteger(), nullable=False),
        sa.Column("alert_temp_high_c", sa.Double(), nullable=False),
        sa.Column("alert_temp_low_c", sa.Double(), nullable=False),
        sa.Column("alert_level_low_pct", sa.Double(), nullable=False),
        sa.Column("controller_id", sa.Uuid(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profiles.id"], name=op.f("fk_ponds_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ponds")),
    )
    op.create_index(
        op.f("ix_ponds_owner_id_revision"), "ponds", ["owner_id", "revision"], unique=False
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_sessions_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_profile_id"), "sessions", ["profile_id"], unique=False)
    op.create_table(
        "tombstones",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("record_type", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profiles.id"], name=op.f("fk_tombstones_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "record_id", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_owner_id_revision"),
        "tombstones",
        ["owner_id", "revision"],
        unique=False,
    )
    op.create_table(
        "feeding_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pond_id", sa.Uuid(), nullable=False),
        sa.Column("food_type", sa.Text(), nullable=False),
        sa.Column("grams_per_day", sa.Double(), nullable=False),
        sa.Column("feeds_per_day", sa.BigInteger(), nullable=False),
        sa.Column("total_weight_g", sa.BigInteger(), nullable=True),
        sa.Column("computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["profiles.id"],
            name=op.f("fk_feeding_plans_owner_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["pond_id"], ["ponds.id"], name=op.f("fk_feeding_plans_pond_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feeding_plans")),
    )
    op.create_index(
        op.f("ix_feeding_plans_owner_id_revision"),
        "feeding_plans",
        ["owner_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_feeding_plans_pond_id"), "feeding_plans", ["pond_id"], unique=False)
    op.create_table(
        "koi",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pond_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("variety", sa.Text(), nullable=False),
        sa.Column("traits", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("sex", sa.Text(), nullable=False),
        sa.Column("birth_year", sa.BigInteger(), nullable=True),
        sa.Column("breeder", sa.Text(), nullable=True),
        sa.Column("acquired_on", sa.Date(), nullable=True),
        sa.Column("died_on", sa.Date(), nullable=True),
        sa.Column("cover_photo_id", sa.Uuid(), nullable=True),
        sa.Column("mother_id", sa.Uuid(), nullable=True),
        sa.Column("father_id", sa.Uuid(), nullable=True),
        sa.Column(
            "external_mother",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "external_father",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("ancestors", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("lineage_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["father_id"], ["koi.id"], name=op.f("fk_koi_father_id")),
        sa.ForeignKeyConstraint(["mother_id"], ["koi.id"], name=op.f("fk_koi_mother_id")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profiles.id"], name=op.f("fk_koi_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["pond_id"], ["ponds.id"], name=op.f("fk_koi_pond_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_koi")),
    )
    op.create_index(op.f("ix_koi_father_id"), "koi", ["father_id"], unique=False)
    op.create_index(op.f("ix_koi_lineage_id"), "koi", ["lineage_id"], unique=False)
    op.create_index(op.f("ix_koi_mother_id"), "koi", ["mother_id"], unique=False)
    op.create_index(op.f("ix_koi_owner_id_revision"), "koi", ["owner_id", "revision"], unique=False)
    op.create_index(op.f("ix_koi_pond_id"), "koi", ["pond_id"], unique=False)
    op.create_table(
        "pond_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pond_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("amount", sa.Double(), nullable=True),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profiles.id"], name=op.f("fk_pond_events_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["pond_id"], ["ponds.id"], name=op.f("fk_pond_events_pond_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pond_events")),
    )
    op.create_index(
        op.f("ix_pond_events_owner_id_revision"),
        "pond_events",
        ["owner_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pond_events_pond_id_at"), "pond_events", ["pond_id", "at"], unique=False
    )
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pond_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("interval_days", sa.BigInteger(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profiles.id"], name=op.f("fk_reminders_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["pond_id"], ["ponds.id"], name=op.f("fk_reminders_pond_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
    )
    op.create_index(
        op.f("ix_reminders_owner_id_revision"), "reminders", ["owner_id", "revision"], unique=False
    )
    op.create_index(op.f("ix_reminders_pond_id"), "reminders", ["pond_id"], unique=False)
    op.create_table(
        "water_tests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pond_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("strip_photo_id", sa.Uuid(), nullable=True),
        sa.Column("advisor_read_id", sa.Uuid(), nullable=True),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("temp_c", sa.Double(), nullable=True),
        sa.Column("ph", sa.Double(), nullable=True),
        sa.Column("ammonia_mg_l", sa.Double(), nullable=True),
        sa.Column("nitrite_mg_l", sa.Double(), nullable=True),
        sa.Column("nitrate_mg_l", sa.Double(), nullable=True),
        sa.Column("kh_dh", sa.Double(), nullable=True),
        sa.Column("gh_dh", sa.Double(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profiles.id"], name=op.f("fk_water_tests_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["pond_id"], ["ponds.id"], name=op.f("fk_water_tests_pond_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_water_tests")),
    )
    op.create_index(
        op.f("ix_water_tests_owner_id_revision"),
        "water_tests",
        ["owner_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_water_tests_pond_id_taken_at"),
        "water_tests",
        ["pond_id", "taken_at"],
        unique=False,
    )
    op.create_table(
        "history_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("koi_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("pond_id", sa.Uuid(), nullable=True),
        sa.Column("from_pond_id", sa.Uuid(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_pond_id"], ["ponds.id"], name=op.f("fk_history_events_from_pond_id")
        ),
        sa.ForeignKeyConstraint(["koi_id"], ["koi.id"], name=op.f("fk_history_events_koi_id")),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["profiles.id"],
            name=op.f("fk_history_events_owner_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["pond_id"], ["ponds.id"], name=op.f("fk_history_events_pond_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_history_events")),
    )
    op.create_index(
        op.f("ix_history_events_from_pond_id"), "history_events", ["from_pond_id"], unique=False
    )
    op.create_index(op.f("ix_history_events_koi_id"), "history_events", ["koi_id"], unique=False)
    op.create_index(
        op.f("ix_history_events_owner_id_revision"),
        "history_events",
        ["owner_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_history_events_pond_id"), "history_events", ["pond_id"], unique=False)
    op.create_table(
        "measurements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("koi_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("length_cm", sa.Double(), nullable=False),
        sa.Column("weight_g", sa.BigInteger(), nullable=True),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["koi_id"], ["koi.id"], name=op.f("fk_measurements_koi_id")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profiles.id"], name=op.f("fk_measurements_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_measurements")),
    )
    op.create_index(op.f("ix_measurements_koi_id"), "measurements", ["koi_id"], unique=False)
    op.create_index(
        op.f("ix_measurements_owner_id_revision"),
        "measurements",
        ["owner_id", "revision"],
        unique=False,
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("koi_id", sa.Uuid(), nullable=True),
        sa.Column("test_id", sa.Uuid(), nullable=True),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("thumbnail_url", sa.Text(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["koi_id"], ["koi.id"], name=op.f("fk_photos_koi_id")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profiles.id"], name=op.f("fk_photos_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["test_id"], ["water_tests.id"], name=op.f("fk_photos_test_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_koi_id"), "photos", ["koi_id"], unique=False)
    op.create_index(
        op.f("ix_photos_owner_id_revision"), "photos", ["owner_id", "revision"], unique=False
    )
    op.create_index(op.f("ix_photos_test_id"), "photos", ["test_id"], unique=False)
    op.create_table(
        "transferred_water_tests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("koi_id", sa.Uuid(), nullable=False),
        sa.Column("pond_name", sa.Text(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("temp_c", sa.Double(), nullable=True),
        sa.Column("ph", sa.Double(), nullable=True),
        sa.Column("ammonia_mg_l", sa.Double(), nullable=True),
        sa.Column("nitrite_mg_l", sa.Double(), nullable=True),
        sa.Column("nitrate_mg_l", sa.Double(), nullable=True),
        sa.Column("kh_dh", sa.Double(), nullable=True),
        sa.Column("gh_dh", sa.Double(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["koi_id"], ["koi.id"], name=op.f("fk_transferred_water_tests_koi_id")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["profiles.id"],
            name=op.f("fk_transferred_water_tests_owner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transferred_water_tests")),
    )
    op.create_index(
        op.f("ix_transferred_water_tests_koi_id"),
        "transferred_water_tests",
        ["koi_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transferred_water_tests_owner_id_revision"),
        "transferred_water_tests",
        ["owner_id", "revision"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_transferred_water_tests_owner_id_revision"), table_name="transferred_water_tests"
    )
    op.drop_index(op.f("ix_transferred_water_tests_koi_id"), table_name="transferred_water_tests")
    op.drop_table("transferred_water_tests")
    op.drop_index(op.f("ix_photos_test_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_owner_id_revision"), table_name="photos")
    op.drop_index(op.f("ix_photos_koi_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_measurements_owner_id_revision"), table_name="measurements")
    op.drop_index(op.f("ix_measurements_koi_id"), table_name="measurements")
    op.drop_table("measurements")
    op.drop_index(op.f("ix_history_events_pond_id"), table_name="history_events")
    op.drop_index(op.f("ix_history_events_owner_id_revision"), table_name="history_events")
    op.drop_index(op.f("ix_history_events_koi_id"), table_name="history_events")
    op.drop_index(op.f("ix_history_events_from_pond_id"), table_name="history_events")
    op.drop_table("history_events")
    op.drop_index(op.f("ix_water_tests_pond_id_taken_at"), table_name="water_tests")
    op.drop_index(op.f("ix_water_tests_owner_id_revision"), table_name="water_tests")
    op.drop_table("water_tests")
    op.drop_index(op.f("ix_reminders_pond_id"), table_name="reminders")
    op.drop_index(op.f("ix_reminders_owner_id_revision"), table_name="reminders")
    op.drop_table("reminders")
    op.drop_index(op.f("ix_pond_events_pond_id_at"), table_name="pond_events")
    op.drop_index(op.f("ix_pond_events_owner_id_revision"), table_name="pond_events")
    op.drop_table("pond_events")
    op.drop_index(op.f("ix_koi_pond_id"), table_name="koi")
    op.drop_index(op.f("ix_koi_owner_id_revision"), table_name="koi")
    op.drop_index(op.f("ix_koi_mother_id"), table_name="koi")
    op.drop_index(op.f("ix_koi_lineage_id"), table_name="koi")
    op.drop_index(op.f("ix_koi_father_id"), table_name="koi")
    op.drop_table("koi")
    op.drop_index(op.f("ix_feeding_plans_pond_id"), table_name="feeding_plans")
    op.drop_index(op.f("ix_feeding_plans_owner_id_revision"), table_name="feeding_plans")
    op.drop_table("feeding_plans")
    op.drop_index(op.f("ix_tombstones_owner_id_revision"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_sessions_profile_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_ponds_owner_id_revision"), table_name="ponds")
    op.drop_table("ponds")
    op.drop_table("sign_in_codes")
    op.drop_table("profiles")
    op.drop_table("deleted_accounts")
