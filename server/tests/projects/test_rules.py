from datetime import date, timedelta
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tilik.projects.rules import (
    PlanPoint,
    calculate_financial_pct,
    calculate_planned_pct,
    create_linear_schedule,
    evaluate_status,
    find_planned_date,
)

YEAR_SCHEDULE = create_linear_schedule(date(2027, 1, 1), date(2027, 12, 31))

dates = st.dates(date(2026, 6, 1), date(2028, 6, 1))
percents = st.decimals(0, 100, places=2)


@st.composite
def schedules(draw):
    point_dates = sorted(draw(st.sets(dates, min_size=2, max_size=12)))
    count = len(point_dates) - 1
    values = [*sorted(draw(st.lists(percents, min_size=count, max_size=count))), Decimal(100)]
    return [PlanPoint(*point) for point in zip(point_dates, values, strict=True)]


@pytest.mark.parametrize(
    ("day", "expected"),
    [("2026-12-31", "0"), ("2027-07-01", "49.73"), ("2027-12-31", "100"), ("2028-01-01", "100")],
)
def test_planned_pct_of_a_linear_year(day, expected):
    assert calculate_planned_pct(YEAR_SCHEDULE, date.fromisoformat(day)) == Decimal(expected)


def test_planned_pct_is_0_before_a_first_point_above_0():
    schedule = [PlanPoint(date(2027, 2, 1), Decimal(20)), YEAR_SCHEDULE[-1]]

    assert calculate_planned_pct(schedule, date(2027, 1, 31)) == 0


def test_planned_pct_rounds_half_up():
    schedule = [YEAR_SCHEDULE[0], PlanPoint(date(2027, 1, 3), Decimal("0.05")), YEAR_SCHEDULE[-1]]

    assert calculate_planned_pct(schedule, date(2027, 1, 2)) == Decimal("0.03")


@pytest.mark.parametrize(
    ("actual_pct", "problem_flag", "today", "expected"),
    [
        pytest.param("39.73", False, "2027-07-01", "on_track", id="deviation of minus 10"),
        pytest.param("39.72", False, "2027-07-01", "late", id="deviation below minus 10"),
        pytest.param("99.99", False, "2028-01-01", "late", id="day after the end date"),
        pytest.param("99.99", False, "2027-12-31", "near_deadline", id="on the end date"),
        pytest.param("95", False, "2027-12-17", "near_deadline", id="14 days left"),
        pytest.param("95", False, "2027-12-16", "on_track", id="15 days left"),
        pytest.param("95", True, "2027-12-17", "problematic", id="flag outranks the deadline"),
        pytest.param("30", True, "2027-07-01", "late", id="late outranks the flag"),
        pytest.param("100", True, "2028-03-01", "completed", id="completed outranks all"),
    ],
)
def test_status(actual_pct, problem_flag, today, expected):
    evaluation = evaluate_status(
        YEAR_SCHEDULE, Decimal(actual_pct), problem_flag, date.fromisoformat(today)
    )

    assert evaluation.status == expected


def test_financial_pct_is_disbursed_over_contract_value():
    assert calculate_financial_pct(2, 3) == Decimal("66.67")


@given(schedules(), dates, st.integers(0, 400))
def test_planned_pct_never_falls_and_stays_in_range(schedule, day, days_later):
    earlier = calculate_planned_pct(schedule, day)
    later = calculate_planned_pct(schedule, day + timedelta(days_later))

    assert 0 <= earlier <= later <= 100


@given(schedules())
def test_planned_pct_passes_through_every_point(schedule):
    assert [(day, calculate_planned_pct(schedule, day)) for day, _ in schedule] == schedule


@given(schedules(), percents, st.booleans(), dates, st.integers(0, 400))
def test_late_project_stays_late_without_progress(schedule, actual_pct, flag, day, days_later):
    is_late = evaluate_status(schedule, actual_pct, flag, day).status == "late"
    later_status = evaluate_status(schedule, actual_pct, flag, day + timedelta(days_later)).status

    assert later_status == "late" or not is_late


@given(schedules(), percents, percents, dates)
def test_more_progress_never_makes_a_project_late(schedule, first_pct, second_pct, day):
    lower_pct, higher_pct = sorted([first_pct, second_pct])

    is_late = evaluate_status(schedule, higher_pct, False, day).status == "late"

    assert evaluate_status(schedule, lower_pct, False, day).status == "late" or not is_late


@given(schedules(), st.decimals(0, Decimal("99.99"), places=2))
def test_plan_exceeds_the_actual_pct_on_the_day_after_its_planned_date(schedule, actual_pct):
    planned_date = find_planned_date(schedule, actual_pct)

    assert calculate_planned_pct(schedule, planned_date + timedelta(1)) > actual_pct
    assert calculate_planned_pct(schedule, planned_date - timedelta(1)) <= actual_pct
