"""Development entry point, stand-ins and seed data. Production code never imports it."""
