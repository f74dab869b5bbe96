"""Devices, alerts and energy"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "provisioned_controllers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("pairing_code_hash", sa.Text(), nullable=False),
        sa.Column("channels", sa.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_provisioned_controllers")),
        sa.UniqueConstraint(
            "pairing_code_hash", name=op.f("uq_provisioned_controllers_pairing_code_hash")
        ),
        sa.UniqueConstraint("secret_hash", name=op.f("uq_provisioned_controllers_secret_hash")),
    )
    op.create_table(
        "spot_prices",
        sa.Column("area_code", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("eur_per_mwh", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("area_code", "starts_at", name=op.f("pk_spot_prices")),
    )
    op.create_table(
        "panels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("device_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profiles.id"], name=op.f("fk_panels_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_panels")),
    )
    op.create_index(op.f("ix_panels_owner_id"), "panels", ["owner_id"], unique=False)
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("pond_id", sa.Uuid(), nullable=False),
        sa.Column("cause", sa.Text(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("source_name", sa.Text(), nullable=False),
        sa.Column("value", sa.Double(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ack_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_delivery_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profiles.id"], name=op.f("fk_alerts_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["pond_id"], ["ponds.id"], name=op.f("fk_alerts_pond_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(
        op.f("ix_alerts_next_delivery_at"),
        "alerts",
        ["next_delivery_at"],
        unique=False,
        postgresql_where=sa.text("next_delivery_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_alerts_owner_id_at"), "alerts", ["owner_id", "at"], unique=False)
    op.create_index(op.f("ix_alerts_pond_id"), "alerts", ["pond_id"], unique=False)
    op.create_index(
        op.f("ix_alerts_pond_id_cause_source_id"),
        "alerts",
        ["pond_id", "cause", "source_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "energy_settings",
        sa.Column("pond_id", sa.Uuid(), nullable=False),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.Column("max_price_per_kwh", sa.Double(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("price_source", sa.Text(), nullable=False),
        sa.Column("tariff_periods", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("area_code", sa.Text(), nullable=True),
        sa.Column("exchange_rate", sa.Double(), nullable=False),
        sa.Column("surcharge_per_kwh", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["pond_id"], ["ponds.id"], name=op.f("fk_energy_settings_pond_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("pond_id", name=op.f("pk_energy_settings")),
    )
    op.create_table(
        "gateways",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("pond_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("channels", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("worker_channel", sa.Text(), nullable=True),
        sa.Column("last_seen", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmed_config", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("outputs", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("temp_c", sa.Double(), nullable=True),
        sa.Column("level_pct", sa.Double(), nullable=True),
        sa.Column("temp_fault_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("level_fault_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profiles.id"], name=op.f("fk_gateways_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["pond_id"], ["ponds.id"], name=op.f("fk_gateways_pond_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gateways")),
        sa.UniqueConstraint("secret_hash", name=op.f("uq_gateways_secret_hash")),
    )
    op.create_index(op.f("ix_gateways_owner_id"), "gateways", ["owner_id"], unique=False)
    op.create_index(op.f("ix_gateways_pond_id"), "gateways", ["pond_id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("gateway_id", sa.Uuid(), nullable=False),
        sa.Column("channel", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("mode", sa.Text(), nullable=False),
        sa.Column("paused_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("follows_price", sa.Boolean(), nullable=False),
        sa.Column("target_temp_c", sa.Double(), nullable=False),
        sa.Column("has_thermostat", sa.Boolean(), nullable=False),
        sa.Column("grams_per_second", sa.Double(), nullable=True),
        sa.Column("litres_per_minute", sa.Double(), nullable=True),
        sa.Column("refill_below_pct", sa.BigInteger(), nullable=False),
        sa.Column("topup_lock", sa.Text(), nullable=True),
        sa.Column("low_power_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_scheduled_feed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("reason_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reason_price_limit", sa.Double(), nullable=True),
        sa.Column("commanded_state", sa.Text(), nullable=True),
        sa.Column("commanded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("commanded_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["gateway_id"], ["gateways.id"], name=op.f("fk_devices_gateway_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("gateway_id", "channel", name=op.f("uq_devices_gateway_id_channel")),
    )
    op.create_table(
        "hourly_readings",
        sa.Column("gateway_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("temp_c", sa.Double(), nullable=True),
        sa.Column("level_pct", sa.Double(), nullable=True),
        sa.Column("power_w", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["gateway_id"],
            ["gateways.id"],
            name=op.f("fk_hourly_readings_gateway_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("gateway_id", "at", name=op.f("pk_hourly_readings")),
    )
    op.create_table(
        "readings",
        sa.Column("gateway_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("temp_c", sa.Double(), nullable=True),
        sa.Column("level_pct", sa.Double(), nullable=True),
        sa.Column("power_w", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["gateway_id"], ["gateways.id"], name=op.f("fk_readings_gateway_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("gateway_id", "at", name=op.f("pk_readings")),
    )
    op.create_table(
        "device_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pond_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_finished", sa.Boolean(), nullable=False),
        sa.Column("litres_per_minute", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_device_runs_device_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["pond_id"], ["ponds.id"], name=op.f("fk_device_runs_pond_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_runs")),
    )
    op.create_index(op.f("ix_device_runs_device_id"), "device_runs", ["device_id"], unique=False)
    op.create_index(
        op.f("ix_device_runs_pond_id_ends_at"), "device_runs", ["pond_id", "ends_at"], unique=False
    )
    op.create_table(
        "schedules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("cron", sa.Text(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("max_price_per_kwh", sa.Double(), nullable=True),
        sa.Column("grams", sa.Double(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_schedules_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedules")),
    )
    op.create_index(op.f("ix_schedules_device_id"), "schedules", ["device_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_schedules_device_id"), table_name="schedules")
    op.drop_table("schedules")
    op.drop_index(op.f("ix_device_runs_pond_id_ends_at"), table_name="device_runs")
    op.drop_index(op.f("ix_device_runs_device_id"), table_name="device_runs")
    op.drop_table("device_runs")
    op.drop_table("readings")
    op.drop_table("hourly_readings")
    op.drop_table("devices")
    op.drop_index(op.f("ix_gateways_pond_id"), table_name="gateways")
    op.drop_index(op.f("ix_gateways_owner_id"), table_name="gateways")
    op.drop_table("gateways")
    op.drop_table("energy_settings")
    op.drop_index(
        op.f("ix_alerts_pond_id_cause_source_id"),
        table_name="alerts",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_index(op.f("ix_alerts_pond_id"), table_name="alerts")
    op.drop_index(op.f("ix_alerts_owner_id_at"), table_name="alerts")
    op.drop_index(
        op.f("ix_alerts_next_delivery_at"),
        table_name="alerts",
        postgresql_where=sa.text("next_delivery_at IS NOT NULL"),
    )
    op.drop_table("alerts")
    op.drop_index(op.f("ix_panels_owner_id"), table_name="panels")
    op.drop_table("panels")
    op.drop_table("spot_prices")
    op.drop_table("provisioned_controllers")
