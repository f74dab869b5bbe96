"""Interfaces and production adapters for external systems."""
