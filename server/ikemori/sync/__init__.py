"""Push and pull of the records that phones keep offline."""
