"""Electricity prices and tariffs."""
