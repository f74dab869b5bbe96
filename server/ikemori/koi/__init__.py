"""Koi, their measurements, history and ancestry."""
