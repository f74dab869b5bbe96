"""The read-only product catalogue."""
