from dev.seed.context import SeedContext


def seed_comments(context: SeedContext) -> None:
    """Add the sample comments."""
