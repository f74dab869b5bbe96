"""Advisor conversations and photo scans."""
