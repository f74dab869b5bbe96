"""Deleting an account and everything that it owns."""
