from collections import Counter

import pytest
from sqlmodel import Session, select

from dev.seed.run import seed_database
from dev.services import open_dev_services
from tilik.projects.models import Project
from tilik.projects.snapshots import load_snapshots
from tilik.transaction import open_transaction


@pytest.mark.parametrize("storage", ["memory", "temporary"])
def test_sample_projects_cover_every_status(storage):
    with open_dev_services(storage, "http://127.0.0.1:8000") as services:
        seed_database(services)
        with Session(services.engine) as session:
            status_counts = Counter(session.exec(select(Project.status)))

    assert status_counts == {
        "late": 6,
        "problematic": 4,
        "near_deadline": 5,
        "on_track": 18,
        "completed": 7,
    }


def test_generated_projects_have_distinct_names(dev_services):
    seed_database(dev_services, generated_project_count=200)

    with Session(dev_services.engine) as session:
        assert len(set(session.exec(select(Project.name)))) == 200


def test_generated_projects_store_the_status_that_the_server_evaluates(dev_services):
    seed_database(dev_services, generated_project_count=200)

    with open_transaction(dev_services) as transaction:
        snapshots = load_snapshots(transaction)
    assert [item.stored_status for item in snapshots] == [item.status for item in snapshots]


def test_a_database_with_accounts_is_not_seeded_again(dev_services):
    seed_database(dev_services, generated_project_count=3)

    seed_database(dev_services, generated_project_count=5)

    with Session(dev_services.engine) as session:
        assert len(session.exec(select(Project)).all()) == 3
