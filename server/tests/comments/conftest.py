import pytest

from tests.support.comments import post_comment


@pytest.fixture
def project(create_project):
    return create_project()


@pytest.fixture
def author(create_user):
    return create_user("citizen", display_name="Siti Rahayu")


@pytest.fixture
def comment_path(author, project):
    return f"/comments/{post_comment(author, project, 'Kapan selesai?').json()['id']}"
