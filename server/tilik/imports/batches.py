"""Loads projects in batches, since 6,000 of them with their updates take 200 MB as ORM objects."""

from collections.abc import Collection, Iterator, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm import selectinload
from sqlmodel import Session, col, select

from tilik.projects.models import Project

BATCH_SIZE = 100

Item = TypeVar("Item")


def split_batches(items: Sequence[Item]) -> Iterator[Sequence[Item]]:
    for start in range(0, len(items), BATCH_SIZE):
        yield items[start : start + BATCH_SIZE]


def lock_projects(session: Session, project_ids: Collection[UUID]) -> Sequence[UUID]:
    """Return those of `project_ids` that exist. Locks taken in ID order cannot deadlock."""
    statement = select(Project.id).where(col(Project.id).in_(project_ids)).order_by(col(Project.id))
    return session.exec(statement.with_for_update()).all()


def load_projects(session: Session, project_ids: Collection[UUID | None]) -> list[Project]:
    if not any(project_ids):
        return []
    statement = select(Project).where(col(Project.id).in_(set(project_ids) - {None}))
    return list(session.exec(statement.options(selectinload("*"))))
