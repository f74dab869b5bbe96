"""Advisor and vets"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    # A trusted extension: the database owner can create it without being a superuser.
    op.execute("CREATE EXTENSION IF NOT EXISTS cube")
    op.create_table(
        "vets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("x", sa.Double(), nullable=False),
        sa.Column("y", sa.Double(), nullable=False),
        sa.Column("z", sa.Double(), nullable=False),
        sa.Column("data_date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vets")),
    )
    op.create_index(
        "ix_vets_position",
        "vets",
        [sa.literal_column("cube(ARRAY[x, y, z])")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "advisor_threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("preview", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["profiles.id"],
            name=op.f("fk_advisor_threads_owner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_advisor_threads")),
    )
    op.create_index(
        op.f("ix_advisor_threads_owner_id_updated_at"),
        "advisor_threads",
        ["owner_id", "updated_at"],
        unique=False,
    )
    op.create_table(
        "advisor_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("koi_id", sa.Uuid(), nullable=True),
        sa.Column("water_test_id", sa.Uuid(), nullable=True),
        sa.Column(
            "water_test", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("question_id", sa.Uuid(), nullable=True),
        sa.Column("headline", sa.Text(), nullable=True),
        sa.Column("steps", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("follow_up_questions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("needs_vet", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["koi_id"], ["koi.id"], name=op.f("fk_advisor_messages_koi_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"],
            ["photos.id"],
            name=op.f("fk_advisor_messages_photo_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["advisor_messages.id"],
            name=op.f("fk_advisor_messages_question_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["advisor_threads.id"],
            name=op.f("fk_advisor_messages_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["water_test_id"],
            ["water_tests.id"],
            name=op.f("fk_advisor_messages_water_test_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_advisor_messages")),
        sa.UniqueConstraint("question_id", name=op.f("uq_advisor_messages_question_id")),
    )
    op.create_index(
        op.f("ix_advisor_messages_koi_id"), "advisor_messages", ["koi_id"], unique=False
    )
    op.create_index(
        op.f("ix_advisor_messages_photo_id"), "advisor_messages", ["photo_id"], unique=False
    )
    op.create_index(
        op.f("ix_advisor_messages_thread_id_position"),
        "advisor_messages",
        ["thread_id", "position"],
        unique=False,
    )
    op.create_index(
        op.f("ix_advisor_messages_water_test_id"),
        "advisor_messages",
        ["water_test_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("advisor_messages")
    op.drop_table("advisor_threads")
    op.drop_table("vets")
