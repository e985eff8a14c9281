from sqlmodel import Field, SQLModel


class ImportLock(SQLModel, table=True):
    """One row, which a migration inserts. A confirmation holds its lock until it commits."""

    __tablename__ = "import_lock"

    id: int = Field(default=1, primary_key=True)
