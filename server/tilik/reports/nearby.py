"""Finds open reports that may describe the same problem as a new one."""

import math

from sqlmodel import col, select, true

from tilik.geo.region import EARTH_RADIUS_KM
from tilik.reports.models import Report, ReportCategory
from tilik.reports.schemas import NearbyReport
from tilik.transaction import Transaction

NEARBY_RADIUS_M = 100
DISTANCE_STEP_M = 50
MAX_NEARBY_COUNT = 5
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_KM * 1000)
# A degree of longitude is at most 2% shorter than that in Indonesia.
SEARCH_RADIUS_DEGREES = 1.05 * NEARBY_RADIUS_M / METERS_PER_DEGREE


def calculate_distance_m(first: tuple[float, float], second: tuple[float, float]) -> float:
    """Return the distance between two (lat, lng) points that are close enough to share a plane."""
    longitude_scale = math.cos(math.radians(first[0]))
    degrees = math.hypot(first[0] - second[0], (first[1] - second[1]) * longitude_scale)
    return degrees * METERS_PER_DEGREE


def list_nearby_reports(
    transaction: Transaction, category: ReportCategory, lat: float, lng: float
) -> list[NearbyReport]:
    """Return the nearest open groups. Their order reveals no more than their rounded fields."""
    candidates = transaction.session.exec(
        select(Report).where(
            col(Report.is_open) == true(),
            Report.category == category,
            col(Report.lat).between(lat - SEARCH_RADIUS_DEGREES, lat + SEARCH_RADIUS_DEGREES),
            col(Report.lng).between(lng - SEARCH_RADIUS_DEGREES, lng + SEARCH_RADIUS_DEGREES),
            Report.affected_count > 0,
        )
    )
    time_zone = transaction.services.region.time_zone
    nearby_reports = [
        NearbyReport(
            id=report.id,
            status=report.status,
            age_days=(transaction.today - report.created_at.astimezone(time_zone).date()).days,
            distance_m=round(distance_m / DISTANCE_STEP_M) * DISTANCE_STEP_M,
        )
        for report in candidates
        if (distance_m := calculate_distance_m((lat, lng), (report.lat, report.lng)))
        <= NEARBY_RADIUS_M
    ]
    nearby_reports.sort(key=lambda report: (report.distance_m, -report.age_days, report.id))
    return nearby_reports[:MAX_NEARBY_COUNT]
