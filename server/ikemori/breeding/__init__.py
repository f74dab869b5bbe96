"""Pairing analysis and offspring images."""
