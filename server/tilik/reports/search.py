"""Maintains the inverted index that maps a term to the groups of reports that contain it.

A term's entries are stored in ticket order, so a page of results reads a page of entries.
FULLTEXT and LIKE both read every match, or every row, before they can sort.
"""

from collections.abc import Iterable
from typing import NamedTuple

from sqlmodel import Session, col, delete, func, insert, literal, select, union_all

from tilik.reports.models import Report, SearchTerm
from tilik.reports.terms import extract_text_terms

SAMPLE_SIZE = 1000


class TermSample(NamedTuple):
    term: str
    entry_count: int
    last_ticket_number: int

    @property
    def is_rare(self) -> bool:
        return self.entry_count < SAMPLE_SIZE


def add_to_index(session: Session, primary: Report, reports: Iterable[Report]) -> None:
    """Make the text and the tickets of `reports` find `primary`."""
    terms = _extract_report_terms(reports)
    _delete_terms(session, primary, terms)
    entries = [{"term": term, "ticket_number": primary.ticket_number} for term in sorted(terms)]
    session.exec(insert(SearchTerm), params=entries)


def remove_from_index(session: Session, group: list[Report]) -> None:
    """Remove the entries of a whole group, whose first report is its primary."""
    _delete_terms(session, group[0], _extract_report_terms(group))


def sample_terms(session: Session, terms: list[str]) -> list[TermSample]:
    """Read the first `SAMPLE_SIZE` entries of each term, and return the rarest term first."""
    statements = []
    for index, term in enumerate(terms):
        entries = (
            select(SearchTerm.ticket_number)
            .where(SearchTerm.term == term)
            .order_by(col(SearchTerm.ticket_number))
            .limit(SAMPLE_SIZE)
            .subquery()
        )
        statements.append(select(literal(index), func.count(), func.max(entries.c.ticket_number)))
    samples = [
        TermSample(terms[index], entry_count, last_ticket_number or 0)
        for index, entry_count, last_ticket_number in session.connection().execute(
            union_all(*statements)
        )
    ]
    # Of two full samples, the one that spans more tickets belongs to the rarer term.
    return sorted(samples, key=lambda sample: (sample.entry_count, -sample.last_ticket_number))


def _extract_report_terms(reports: Iterable[Report]) -> set[str]:
    return extract_text_terms(
        " ".join(
            f"{report.ticket_number} {report.description} {report.address or ''}"
            for report in reports
        )
    )


def _delete_terms(session: Session, primary: Report, terms: set[str]) -> None:
    session.exec(
        delete(SearchTerm).where(
            col(SearchTerm.term).in_(terms), col(SearchTerm.ticket_number) == primary.ticket_number
        )
    )
