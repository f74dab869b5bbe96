"""Listings and storefronts."""
