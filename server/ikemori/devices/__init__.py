"""Controllers, smart plugs and their automation."""
