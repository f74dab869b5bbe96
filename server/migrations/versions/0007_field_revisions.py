"""Field revisions"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("profiles", sa.Column("backup_revision", sa.BigInteger(), nullable=True))
    op.create_table(
        "field_revisions",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("record_type", sa.Text(), nullable=False),
        sa.Column("column_name", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["profiles.id"],
            name=op.f("fk_field_revisions_owner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "owner_id", "record_id", "record_type", "column_name", name=op.f("pk_field_revisions")
        ),
    )


def downgrade() -> None:
    op.drop_table("field_revisions")
    op.drop_column("profiles", "backup_revision")
