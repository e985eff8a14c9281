"""Fixtures that run the real app on a MySQL database of their own."""

import os
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import create_engine, make_url
from sqlmodel import Session

from tests.support.actors import Actor, create_actor
from tests.support.fakes import FakeClock, FakePushSender
from tests.support.projects import create_project_body
from tilik.accounts.models import Role
from tilik.app import create_app
from tilik.database import create_database_engine, migrate_database
from tilik.files.storage import DiskFileStorage
from tilik.geo.region import load_region
from tilik.models import metadata
from tilik.services import Services
from tilik.settings import Settings

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "mysql://root@127.0.0.1:3306")).set(
    drivername="mysql+pymysql"
)
SINGLE_ROW_TABLES = {"catalog_revision", "daily_run", "import_lock"}

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def create_database():
    """Return a function that creates an empty database and returns its URL."""
    server = create_engine(SERVER_URL.set(database=""), isolation_level="AUTOCOMMIT")
    names = []

    def create():
        names.append(f"tilik_test_{uuid4().hex[:12]}")
        with server.connect() as connection:
            connection.exec_driver_sql(f"CREATE DATABASE {names[-1]}")
        return SERVER_URL.set(database=names[-1]).render_as_string(hide_password=False)

    yield create
    with server.connect() as connection:
        for name in names:
            connection.exec_driver_sql(f"DROP DATABASE {name}")


@pytest.fixture(scope="session")
def migrated_engine(create_database):
    engine = create_database_engine(create_database())
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(migrated_engine):
    with migrated_engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            if table.name not in SINGLE_ROW_TABLES:
                connection.execute(table.delete())
        connection.execute(metadata.tables["daily_run"].update().values(finished_date=None))
    return migrated_engine


@pytest.fixture
def session(engine):
    with Session(engine) as session:
        yield session


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def identity_providers():
    return {}


@pytest.fixture
def settings(engine, tmp_path):
    return Settings(
        database_url=engine.url.render_as_string(hide_password=False),
        public_url="https://tilik.test",
        secret_key=uuid4().hex + uuid4().hex,
        media_directory=tmp_path / "media",
        web_directory=tmp_path / "web",
    )


@pytest.fixture(scope="session")
def region():
    return load_region("33.74")


@pytest.fixture
def services(settings, engine, clock, push_sender, identity_providers, region):
    return Services(
        settings=settings,
        engine=engine,
        clock=clock,
        file_storage=DiskFileStorage(settings.media_directory),
        push_sender=push_sender,
        identity_providers=identity_providers,
        region=region,
    )


@pytest.fixture
def client(services):
    with TestClient(create_app(services, jobs=[])) as client:
        yield client


@pytest.fixture
def viewer(client):
    return Actor(client)


@pytest.fixture
def create_user(client, services):
    return lambda role, **fields: create_actor(client, services, Role(role), **fields)


@pytest.fixture
def admin(create_user):
    return create_user("admin")


@pytest.fixture
def supervisor(create_user):
    return create_user("supervisor")


@pytest.fixture
def citizen(create_user):
    return create_user("citizen")


@pytest.fixture
def create_project(admin):
    """Return a function that posts `create_project_body(**overrides)` and returns the detail."""

    def create(**overrides):
        response = admin.post("/projects", json=create_project_body(**overrides))
        assert response.status_code == 201, response.text
        return response.json()

    return create
