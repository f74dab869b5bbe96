"""Settings, database access, errors, mail and realtime, shared by all features."""
