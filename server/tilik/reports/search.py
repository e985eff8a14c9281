"""Maintains the inverted index that maps a term to the groups of reports that contain it.

A term's entries are stored in ticket order, so a page of results reads a page of entries.
FULLTEXT and LIKE both read every match, or every row, before they can sort.
"""

from collections.abc import Iterable

from sqlmodel import Session, col, delete, func, insert, literal, select, union_all

from tilik.reports.models import Report, SearchTerm
from tilik.reports.terms import extract_text_terms

MAX_COUNTED_ENTRIES = 1000


def add_to_index(session: Session, primary: Report, reports: Iterable[Report]) -> None:
    """Make the text and the tickets of `reports` find `primary`."""
    terms = _extract_report_terms(reports)
    _delete_terms(session, primary, terms)
    entries = [{"term": term, "ticket_number": primary.ticket_number} for term in sorted(terms)]
    session.exec(insert(SearchTerm), params=entries)


def remove_from_index(session: Session, group: list[Report]) -> None:
    """Remove the entries of a whole group, whose first report is its primary."""
    _delete_terms(session, group[0], _extract_report_terms(group))


def sort_by_frequency(session: Session, terms: list[str]) -> list[str]:
    """Return `terms`, rarest first."""
    if len(terms) < 2:
        return terms
    counts = [
        select(literal(index), func.count()).select_from(
            select(SearchTerm.ticket_number)
            .where(SearchTerm.term == term)
            .limit(MAX_COUNTED_ENTRIES)
            .subquery()
        )
        for index, term in enumerate(terms)
    ]
    rows = session.connection().execute(union_all(*counts))
    return [terms[index] for index, _ in sorted(rows, key=lambda row: row[1])]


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
