"""Photo records and image storage."""
