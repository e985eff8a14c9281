import pytest

from tests.support.reports import file_report


@pytest.fixture
def neighbor(create_user):
    return create_user("citizen", display_name="Bambang Sutrisno")


@pytest.fixture
def report(citizen):
    return file_report(citizen)


@pytest.fixture
def add_report(create_user):
    """Return a function that files a report as a new citizen, clear of the rate limit."""
    return lambda **overrides: file_report(create_user("citizen"), **overrides)


@pytest.fixture
def list_photo_files(settings):
    return lambda: list(settings.media_directory.glob("reports/*/*"))
