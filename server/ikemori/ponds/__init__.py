"""Ponds, water tests, feeding plans, journal entries and reminders."""
