"""Imports water tests from a CSV or xlsx file."""
