from uuid import UUID

from sqlmodel import SQLModel

from tilik.columns import create_reference_field


class Follow(SQLModel, table=True):
    profile_id: UUID = create_reference_field("profile.id", "CASCADE", primary_key=True)
    project_id: UUID = create_reference_field("project.id", "CASCADE", primary_key=True)
