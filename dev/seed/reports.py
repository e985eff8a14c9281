from dev.seed.context import SeedContext


def seed_reports(context: SeedContext) -> None:
    """Add the sample citizen reports."""
