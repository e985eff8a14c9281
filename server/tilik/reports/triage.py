"""The staff's list and map. Each shows a group of linked reports as its primary report."""

from typing import Any, NamedTuple

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased
from sqlmodel import Session, and_, col, or_, select, true
from sqlmodel.sql.expression import Select

from tilik.reports.models import Report, ReportStatus, SearchTerm
from tilik.reports.schemas import ReportPin, TriageFilters, TriageMap, TriageRequest, TriageSort
from tilik.reports.search import sample_terms
from tilik.reports.terms import extract_query_terms

MAX_PIN_COUNT = 2000

# Selects the columns of a SortKey.
KeySelect = Select[int, int]


class SortKey(NamedTuple):
    affected_count: int
    ticket_number: int


class SearchPlan(NamedTuple):
    # Rarest first.
    terms: list[str]
    # Whether to scan the first term's entries, rather than the index of a filter.
    starts_from_term: bool


def fetch_triage_page(session: Session, request: TriageRequest) -> tuple[list[Report], str | None]:
    """Return one page of primary reports, and the next cursor."""
    after = SortKey._make(map(int, request.cursor.split("_"))) if request.cursor else None
    keys = _find_matches(session, request, after, request.limit + 1)
    page_keys = keys[: request.limit]
    statement = select(Report).where(_has_ticket_in(page_keys))
    reports = {report.ticket_number: report for report in session.exec(statement)}
    next_cursor = "_".join(map(str, page_keys[-1])) if len(keys) > request.limit else None
    # A report can be deleted between the two queries.
    return [reports[ticket] for _, ticket in page_keys if ticket in reports], next_cursor


def fetch_triage_map(session: Session, filters: TriageFilters) -> TriageMap:
    keys = _find_matches(session, filters, None, MAX_PIN_COUNT + 1)
    columns = [getattr(Report, name) for name in ReportPin.model_fields]
    rows = session.exec(select(*columns).where(_has_ticket_in(keys[:MAX_PIN_COUNT])))
    return TriageMap(
        items=[ReportPin.model_validate(row) for row in rows],
        is_truncated=len(keys) > MAX_PIN_COUNT,
    )


def _has_ticket_in(keys: list[SortKey]) -> ColumnElement[bool]:
    return col(Report.ticket_number).in_([key.ticket_number for key in keys])


def _find_matches(
    session: Session, filters: TriageFilters, after: SortKey | None, limit: int
) -> list[SortKey]:
    plan = _plan_search(session, filters)
    if filters.q and not plan.terms:
        return []
    keys: list[SortKey] = []
    for statement in _build_ordered_statements(filters, plan, after):
        if len(keys) < limit:
            # The optimizer ignores LIMIT when it orders joins, and would sort every match.
            joined_in_order = statement.prefix_with("STRAIGHT_JOIN", dialect="mysql")
            rows = session.connection().execute(joined_in_order.limit(limit - len(keys)))
            keys += map(SortKey._make, rows)
    return keys


def _plan_search(session: Session, filters: TriageFilters) -> SearchPlan:
    terms = extract_query_terms(filters.q)
    if not terms:
        return SearchPlan([], starts_from_term=False)
    samples = sample_terms(session, terms)
    # Most reports end up resolved, so that filter alone narrows little.
    has_narrow_filter = any(
        (filters.category, filters.district, filters.status not in (None, ReportStatus.RESOLVED))
    )
    return SearchPlan(
        [sample.term for sample in samples],
        starts_from_term=samples[0].is_rare or not has_narrow_filter,
    )


def _build_ordered_statements(
    filters: TriageFilters, plan: SearchPlan, after: SortKey | None
) -> list[KeySelect]:
    """Return the statements whose rows, concatenated, are the matches in sort order."""
    affected_count = col(Report.affected_count)
    if filters.sort != TriageSort.AFFECTED:
        return [_select_by_age(filters, plan, after).where(affected_count > 0)]
    # Few reports affect several citizens. The rest tie at one, and are read newest first.
    if after and after.affected_count == 1:
        return [_select_by_age(filters, plan, after).where(affected_count == 1)]
    return [
        _select_by_affected_count(filters, plan.terms, after).where(affected_count > 1),
        _select_by_age(filters, plan, None).where(affected_count == 1),
    ]


def _select_by_age(filters: TriageFilters, plan: SearchPlan, after: SortKey | None) -> KeySelect:
    statement = _select_filtered(filters)
    if plan.starts_from_term:
        ticket = col(SearchTerm.ticket_number)
        statement = statement.select_from(SearchTerm).where(SearchTerm.term == plan.terms[0])
        statement = _join_terms(statement, plan.terms[1:], ticket)
        statement = statement.join(Report, col(Report.ticket_number) == ticket)
    else:
        ticket = col(Report.ticket_number)
        statement = _join_terms(statement.select_from(Report), plan.terms, ticket)
    if filters.sort == TriageSort.OLDEST:
        return statement.where(ticket > after.ticket_number if after else true()).order_by(ticket)
    statement = statement.where(ticket < after.ticket_number if after else true())
    return statement.order_by(ticket.desc())


def _select_by_affected_count(
    filters: TriageFilters, terms: list[str], after: SortKey | None
) -> KeySelect:
    affected_count, ticket = col(Report.affected_count), col(Report.ticket_number)
    statement = _join_terms(_select_filtered(filters).select_from(Report), terms, ticket)
    if after:
        is_later_tie = and_(affected_count == after.affected_count, ticket < after.ticket_number)
        statement = statement.where(or_(affected_count < after.affected_count, is_later_tie))
    return statement.order_by(affected_count.desc(), ticket.desc())


def _select_filtered(filters: TriageFilters) -> KeySelect:
    statement = select(Report.affected_count, Report.ticket_number)
    if filters.status == "open":
        statement = statement.where(col(Report.is_open) == true())
    elif filters.status:
        statement = statement.where(Report.status == filters.status)
    if filters.category:
        statement = statement.where(Report.category == filters.category)
    if filters.district:
        statement = statement.where(Report.district == filters.district)
    return statement


def _join_terms(statement: KeySelect, terms: list[str], ticket: Any) -> KeySelect:
    for term in terms:
        entry = aliased(SearchTerm)
        statement = statement.join(entry, and_(entry.term == term, entry.ticket_number == ticket))
    return statement
