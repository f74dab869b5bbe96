"""The part of a data export that phones do not hold."""
