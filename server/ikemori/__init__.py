"""The Ikemori server."""
