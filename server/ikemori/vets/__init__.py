"""Vet and city search."""
