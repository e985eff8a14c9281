"""A counter that every project write advances, so that caches in any process can validate."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import BigInteger, delete, insert, update
from sqlmodel import Field, Session, SQLModel, col, select

from tilik.columns import UUID_TYPE

# Past this many changed projects, reloading all of them costs less than tracking each.
MAX_TRACKED_CHANGES = 500


class CatalogRevision(SQLModel, table=True):
    """A single row, which the first migration inserts."""

    __tablename__ = "catalog_revision"

    id: int = Field(default=1, primary_key=True)
    revision: int = Field(default=0, sa_type=BigInteger)
    # A cache that is older than this revision reloads every project.
    reload_revision: int = Field(default=0, sa_type=BigInteger)


class ProjectRevision(SQLModel, table=True):
    """The revision of a project's latest change. It outlives the project, to signal deletion."""

    __tablename__ = "project_revision"

    project_id: UUID = Field(primary_key=True, sa_type=UUID_TYPE)
    revision: int = Field(sa_type=BigInteger, index=True)


def advance_revision(session: Session, project_ids: Collection[UUID]) -> None:
    """Call last in a transaction: the counter's row lock is held until the commit."""
    if len(project_ids) > MAX_TRACKED_CHANGES:
        invalidate_all_projects(session)
        return
    revision = _increment_revision(session)
    session.exec(delete(ProjectRevision).where(col(ProjectRevision.project_id).in_(project_ids)))
    session.exec(
        insert(ProjectRevision),
        params=[{"project_id": project_id, "revision": revision} for project_id in project_ids],
    )


def invalidate_all_projects(session: Session) -> None:
    revision = _increment_revision(session)
    session.exec(update(CatalogRevision).values(reload_revision=revision))


def find_changed_project_ids(session: Session, after_revision: int) -> set[UUID] | None:
    """Return the projects changed since `after_revision`, or None when any may have."""
    catalog = session.exec(select(CatalogRevision)).one()
    if not catalog.reload_revision <= after_revision <= catalog.revision:
        return None
    statement = select(ProjectRevision.project_id).where(ProjectRevision.revision > after_revision)
    return set(session.exec(statement))


def _increment_revision(session: Session) -> int:
    session.exec(update(CatalogRevision).values(revision=CatalogRevision.revision + 1))
    return session.exec(select(CatalogRevision.revision)).one()
