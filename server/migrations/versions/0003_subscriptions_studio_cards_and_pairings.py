"""Subscriptions, studio cards and pairings"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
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
    op.add_column("profiles", sa.Column("credits_reset_day", sa.BigInteger(), nullable=True))


def downgrade() -> None:
    op.drop_column("profiles", "credits_reset_day")
    op.drop_index(op.f("ix_subscriptions_profile_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_next_poll_at"), table_name="subscriptions")
    op.drop_index(
        op.f("ix_subscriptions_expires_at"),
        table_name="subscriptions",
        postgresql_where=sa.text("is_active"),
    )
    op.drop_table("subscriptions")
