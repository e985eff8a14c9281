import datetime as dt

from sqlmodel import Field, SQLModel


class DailyRun(SQLModel, table=True):
    """The last local date whose daily job finished: one row, which a migration inserts."""

    __tablename__ = "daily_run"

    id: int = Field(default=1, primary_key=True)
    finished_date: dt.date | None = None
