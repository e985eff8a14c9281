from tilik.services import Services


def get_publisher_name(services: Services) -> str:
    """Return a name such as "Dinas Pekerjaan Umum Kota Semarang"."""
    return f"{services.settings.department_name} {services.region.name}"
