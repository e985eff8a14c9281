"""Finds the existing project that each row describes."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import Session, col

from tilik.imports.parsed_rows import ParsedRow
from tilik.imports.parsing.text import parse_line, shorten_name
from tilik.imports.problems import Problem
from tilik.imports.row_values import MAX_NAME_LENGTH
from tilik.projects.models import Project


class Candidate(NamedTuple):
    id: UUID
    year: int
    name: str
    contract_number: str | None
    description: str | None


class RowKey(NamedTuple):
    year: int | None
    contract_number: str
    name: str


def load_candidates(session: Session) -> list[Candidate]:
    statement = select(
        col(Project.id),
        func.coalesce(Project.budget_year, func.extract("year", col(Project.start_date))),
        col(Project.name),
        col(Project.contract_number),
        col(Project.description),
    )
    return [Candidate(*row) for row in session.connection().execute(statement)]


def match_rows(
    rows: Sequence[ParsedRow], candidates: Sequence[Candidate], title_budget_year: int | None
) -> list[UUID | None]:
    """Return each row's project, or None, and add ambiguous and repeated rows' errors to it."""
    keys = [_create_row_key(row, title_budget_year) for row in rows]
    index = CandidateIndex(candidates, keys)
    first_row_numbers: dict[object, int] = {}
    project_ids = []
    for row, key in zip(rows, keys, strict=True):
        field = "contract_number" if key.contract_number else "name"
        matches = index.find_matches(key)
        if len(matches) > 1:
            row.errors.append(Problem(field, "several_matches", {"count": len(matches)}))
        elif not matches and index.has_similar_project(key):
            row.warnings.append(Problem(field, "similar_project"))

        project_id = matches[0].id if len(matches) == 1 else None
        identity = project_id or (key.year, field, key.contract_number or key.name)
        first_row_number = first_row_numbers.setdefault(identity, row.source.number)
        if first_row_number != row.source.number and (key.contract_number or key.name):
            row.errors.append(Problem(field, "duplicate_row", {"row_number": first_row_number}))
        project_ids.append(project_id)
    return project_ids


class CandidateIndex:
    def __init__(self, candidates: Sequence[Candidate], row_keys: Sequence[RowKey]) -> None:
        self._by_number: dict[tuple[int | None, str], list[Candidate]] = defaultdict(list)
        self._by_name: dict[tuple[int | None, str], list[Candidate]] = defaultdict(list)
        self._unnumbered_by_name: dict[tuple[int | None, str], list[Candidate]] = defaultdict(list)
        sheet_numbers = {(key.year, key.contract_number) for key in row_keys}
        for candidate in candidates:
            number = _normalize_number(candidate.contract_number or "")
            name_key = (candidate.year, parse_line(candidate.name).casefold())
            if number:
                self._by_number[candidate.year, number].append(candidate)
            else:
                self._unnumbered_by_name[name_key].append(candidate)
            # A project that one row names by its number is not matched by another row's name.
            if not number or (candidate.year, number) not in sheet_numbers:
                self._by_name[name_key].append(candidate)
        self._numbers = {number for _, number in self._by_number}

    def find_matches(self, key: RowKey) -> list[Candidate]:
        if matches := self._by_number.get((key.year, key.contract_number)):
            return matches
        # The same name under another contract number is another contract.
        by_name = self._unnumbered_by_name if key.contract_number else self._by_name
        matches = by_name.get((key.year, shorten_name(key.name, MAX_NAME_LENGTH)), [])
        if len(key.name) <= MAX_NAME_LENGTH:
            return matches
        return [
            match for match in matches if key.name in parse_line(match.description or "").casefold()
        ]

    def has_similar_project(self, key: RowKey) -> bool:
        """Whether the number exists in another year, or the name under another number."""
        return key.contract_number in self._numbers or (key.year, key.name) in self._by_name


def _create_row_key(row: ParsedRow, title_budget_year: int | None) -> RowKey:
    start_date = row.values.get("start_date")
    year = row.values.get("budget_year") or title_budget_year or (start_date and start_date.year)
    if year is None and not row.errors:
        row.errors.append(Problem("budget_year", "year_required"))
    return RowKey(
        year,
        _normalize_number(row.values.get("contract_number", "")),
        row.values.get("name", "").casefold(),
    )


def _normalize_number(contract_number: str) -> str:
    return "".join(contract_number.casefold().split())
