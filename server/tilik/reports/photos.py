from tilik.services import Services


def purge_unattached_photos(services: Services) -> None:
    """Delete report photos that no report has used for 7 days."""
