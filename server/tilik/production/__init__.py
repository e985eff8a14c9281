"""The production entry point."""
