"""Subscriptions, studio cards and pairings"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "pairing_results",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("analysis", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reasoning", sa.Text(), nullable=True),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["profiles.id"],
            name=op.f("fk_pairing_results_owner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pairing_results")),
    )
    op.create_index(
        op.f("ix_pairing_results_owner_id"), "pairing_results", ["owner_id"], unique=False
    )
    op.create_table(
        "subscriptions",
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_subscriptions_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("source", "purchase_id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_expires_at"),
        "subscriptions",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("is_active"),
    )
    op.create_index(
        op.f("ix_subscriptions_next_poll_at"), "subscriptions", ["next_poll_at"], unique=False
    )
    op.create_index(
        op.f("ix_subscriptions_profile_id"), "subscriptions", ["profile_id"], unique=False
    )
    op.create_table(
        "studio_cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("koi_id", sa.Uuid(), nullable=True),
        sa.Column("lineage_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("variety", sa.Text(), nullable=False),
        sa.Column("sex", sa.Text(), nullable=False),
        sa.Column("birth_year", sa.BigInteger(), nullable=True),
        sa.Column("length_cm", sa.Double(), nullable=True),
        sa.Column("is_illustration", sa.Boolean(), nullable=False),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("is_transferred", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["koi_id"], ["koi.id"], name=op.f("fk_studio_cards_koi_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profiles.id"], name=op.f("fk_studio_cards_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_studio_cards")),
    )
    op.create_index(
        op.f("ix_studio_cards_code"),
        "studio_cards",
        ["code"],
        unique=True,
        postgresql_where=sa.text("NOT is_transferred"),
    )
    op.create_index(op.f("ix_studio_cards_koi_id"), "studio_cards", ["koi_id"], unique=False)
    op.create_index(
        op.f("ix_studio_cards_owner_id_request_id"),
        "studio_cards",
        ["owner_id", "request_id"],
        unique=True,
    )
    op.add_column("profiles", sa.Column("credits_reset_day", sa.BigInteger(), nullable=True))


def downgrade() -> None:
    op.drop_column("profiles", "credits_reset_day")
    op.drop_index(op.f("ix_studio_cards_owner_id_request_id"), table_name="studio_cards")
    op.drop_index(op.f("ix_studio_cards_koi_id"), table_name="studio_cards")
    op.drop_index(
        op.f("ix_studio_cards_code"),
        table_name="studio_cards",
        postgresql_where=sa.text("NOT is_transferred"),
    )
    op.drop_table("studio_cards")
    op.drop_index(op.f("ix_subscriptions_profile_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_next_poll_at"), table_name="subscriptions")
    op.drop_index(
        op.f("ix_subscriptions_expires_at"),
        table_name="subscriptions",
        postgresql_where=sa.text("is_active"),
    )
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_pairing_results_owner_id"), table_name="pairing_results")
    op.drop_table("pairing_results")
