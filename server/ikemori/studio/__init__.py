"""Studio cards and their public pages."""
