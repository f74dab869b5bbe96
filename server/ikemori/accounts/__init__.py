"""Profiles, sign-in, sessions and the per-account revision counter."""
