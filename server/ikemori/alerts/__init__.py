"""Pond alerts and their delivery."""
