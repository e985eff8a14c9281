from dev.seed.context import SeedContext


def seed_cameras(context: SeedContext) -> None:
    """Add the sample cameras."""
