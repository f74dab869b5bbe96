"""Development entry point, fakes and demo data. Production code never imports this."""
