"""Market, shop, inbox and transfers"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("price", sa.BigInteger(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
        sa.UniqueConstraint("position", name=op.f("uq_products_position")),
    )
    op.create_index(
        op.f("ix_products_category_position"), "products", ["category", "position"], unique=False
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["profiles.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["profiles.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "listings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("koi_id", sa.Uuid(), nullable=True),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("variety", sa.Text(), nullable=False),
        sa.Column("sex", sa.Text(), nullable=False),
        sa.Column("length_cm", sa.Double(), nullable=True),
        sa.Column(
            "sort_length_cm",
            sa.Double(),
            sa.Computed("COALESCE(length_cm, 0)", persisted=True),
            nullable=False,
        ),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["koi_id"], ["koi.id"], name=op.f("fk_listings_koi_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["seller_id"], ["profiles.id"], name=op.f("fk_listings_seller_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listings")),
    )
    op.create_index(
        "ix_listings_active_country",
        "listings",
        ["country", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_active_koi",
        "listings",
        ["koi_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_active_length",
        "listings",
        ["sort_length_cm", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_active_newest",
        "listings",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_active_price",
        "listings",
        ["currency", "price", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_active_variety",
        "listings",
        ["variety", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(op.f("ix_listings_koi_id"), "listings", ["koi_id"], unique=False)
    op.create_index(
        op.f("ix_listings_seller_id_created_at_id"),
        "listings",
        ["seller_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "inbox_threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("message_count", sa.BigInteger(), nullable=False),
        sa.Column("buyer_read_count", sa.BigInteger(), nullable=False),
        sa.Column("seller_read_count", sa.BigInteger(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["buyer_id"],
            ["profiles.id"],
            name=op.f("fk_inbox_threads_buyer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_inbox_threads_listing_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["seller_id"],
            ["profiles.id"],
            name=op.f("fk_inbox_threads_seller_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inbox_threads")),
        sa.UniqueConstraint(
            "listing_id", "buyer_id", name=op.f("uq_inbox_threads_listing_id_buyer_id")
        ),
    )
    op.create_index(
        op.f("ix_inbox_threads_buyer_id_last_message_at"),
        "inbox_threads",
        ["buyer_id", "last_message_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inbox_threads_seller_id_last_message_at"),
        "inbox_threads",
        ["seller_id", "last_message_at"],
        unique=False,
    )
    op.create_table(
        "inbox_messages",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["sender_id"],
            ["profiles.id"],
            name=op.f("fk_inbox_messages_sender_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["inbox_threads.id"],
            name=op.f("fk_inbox_messages_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("thread_id", "number", name=op.f("pk_inbox_messages")),
        sa.UniqueConstraint(
            "thread_id", "idempotency_key", name=op.f("uq_inbox_messages_thread_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_inbox_messages_sender_id"), "inbox_messages", ["sender_id"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_reports_listing_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reported_id"],
            ["profiles.id"],
            name=op.f("fk_reports_reported_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["profiles.id"],
            name=op.f("fk_reports_reporter_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["inbox_threads.id"],
            name=op.f("fk_reports_thread_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_listing_id"), "reports", ["listing_id"], unique=False)
    op.create_index(op.f("ix_reports_reported_id"), "reports", ["reported_id"], unique=False)
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_reports_thread_id"), "reports", ["thread_id"], unique=False)
    op.create_table(
        "transfers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("koi_id", sa.Uuid(), nullable=True),
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to_email", sa.Text(), nullable=False),
        sa.Column("to_id", sa.Uuid(), nullable=True),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("koi_name", sa.Text(), nullable=False),
        sa.Column("variety", sa.Text(), nullable=False),
        sa.Column("received_koi_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_id"], ["profiles.id"], name=op.f("fk_transfers_from_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["koi_id"], ["koi.id"], name=op.f("fk_transfers_koi_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["received_koi_id"],
            ["koi.id"],
            name=op.f("fk_transfers_received_koi_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["inbox_threads.id"],
            name=op.f("fk_transfers_thread_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["to_id"], ["profiles.id"], name=op.f("fk_transfers_to_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transfers")),
    )
    op.create_index(op.f("ix_transfers_from_id"), "transfers", ["from_id"], unique=False)
    op.create_index(op.f("ix_transfers_koi_id"), "transfers", ["koi_id"], unique=False)
    op.create_index(
        "ix_transfers_pending_koi",
        "transfers",
        ["koi_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_transfers_received_koi_id"), "transfers", ["received_koi_id"], unique=False
    )
    op.create_index(op.f("ix_transfers_thread_id"), "transfers", ["thread_id"], unique=False)
    op.create_index(op.f("ix_transfers_to_email"), "transfers", ["to_email"], unique=False)
    op.create_index(op.f("ix_transfers_to_id"), "transfers", ["to_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_transfers_to_id"), table_name="transfers")
    op.drop_index(op.f("ix_transfers_to_email"), table_name="transfers")
    op.drop_index(op.f("ix_transfers_thread_id"), table_name="transfers")
    op.drop_index(op.f("ix_transfers_received_koi_id"), table_name="transfers")
    op.drop_index(
        "ix_transfers_pending_koi",
        table_name="transfers",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_transfers_koi_id"), table_name="transfers")
    op.drop_index(op.f("ix_transfers_from_id"), table_name="transfers")
    op.drop_table("transfers")
    op.drop_index(op.f("ix_reports_thread_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reported_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_listing_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_inbox_messages_sender_id"), table_name="inbox_messages")
    op.drop_table("inbox_messages")
    op.drop_index(op.f("ix_inbox_threads_seller_id_last_message_at"), table_name="inbox_threads")
    op.drop_index(op.f("ix_inbox_threads_buyer_id_last_message_at"), table_name="inbox_threads")
    op.drop_table("inbox_threads")
    op.drop_index(op.f("ix_listings_seller_id_created_at_id"), table_name="listings")
    op.drop_index(op.f("ix_listings_koi_id"), table_name="listings")
    op.drop_index(
        "ix_listings_active_variety",
        table_name="listings",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        "ix_listings_active_price",
        table_name="listings",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        "ix_listings_active_newest",
        table_name="listings",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        "ix_listings_active_length",
        table_name="listings",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        "ix_listings_active_koi",
        table_name="listings",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        "ix_listings_active_country",
        table_name="listings",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_table("listings")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_products_category_position"), table_name="products")
    op.drop_table("products")
