"""A fake model with canned replies and drawn images."""
