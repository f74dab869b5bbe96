"""Passing a koi and its history to a new owner."""
