import pytest


@pytest.fixture
def project(create_project, supervisor):
    return create_project(supervisor_ids=[supervisor.id])


@pytest.fixture
def read_project(viewer, project):
    """Return a function that reads the project's detail as the public sees it."""
    return lambda: viewer.get(f"/projects/{project['id']}").json()
