"""Sync"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "applied_operations",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["profiles.id"],
            name=op.f("fk_applied_operations_owner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", "operation_id", name=op.f("pk_applied_operations")),
    )
    op.create_table(
        "sync_epoch",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_epoch")),
    )
    op.drop_constraint("pk_tombstones", "tombstones")
    op.create_primary_key("pk_tombstones", "tombstones", ["owner_id", "record_id", "record_type"])


def downgrade() -> None:
    op.drop_constraint("pk_tombstones", "tombstones")
    op.create_primary_key("pk_tombstones", "tombstones", ["owner_id", "record_id"])
    op.drop_table("sync_epoch")
    op.drop_table("applied_operations")
