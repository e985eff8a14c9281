import math

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tilik.geo.archive import read_region_index
from tilik.geo.region import load_region, load_villages

SEMARANG = load_region("33.74")


def test_default_region_is_kota_semarang():
    region = load_region()

    assert (region.name, len(region.villages), len(region.districts)) == ("Kota Semarang", 177, 16)


@pytest.mark.parametrize(
    ("code", "name", "time_zone"),
    [
        ("11.71", "Kota Banda Aceh", "Asia/Jakarta"),
        ("51.71", "Kota Denpasar", "Asia/Makassar"),
        ("91.71", "Kota Jayapura", "Asia/Jayapura"),
    ],
)
def test_time_zone_follows_the_province(code, name, time_zone):
    region = load_region(code)

    assert (region.name, region.time_zone.key) == (name, time_zone)


@pytest.mark.parametrize("code", ["", "33", "99.99", "33.74.01", "index"])
def test_unknown_code_raises_value_error(code):
    with pytest.raises(ValueError, match="unknown region code"):
        load_region(code)


def test_every_village_of_every_region_is_inside_its_bounds():
    index = read_region_index()

    outside = [
        (code, village.name)
        for code, entry in index.items()
        for south, west, north, east in [entry["bounds"]]
        for village in load_villages(code)
        if not (south <= village.lat <= north and west <= village.lng <= east)
    ]

    assert (len(index), outside) == (514, [])


def test_nearest_village_of_the_diponegoro_campus_is_tembalang():
    village = SEMARANG.find_nearest_village(-7.0510, 110.4400)

    assert (village.name, village.district) == ("Tembalang", "Tembalang")


@given(st.floats(-7.2, -6.9), st.floats(110.2, 110.6))
def test_no_village_is_nearer_than_the_nearest(lat, lng):
    nearest = SEMARANG.find_nearest_village(lat, lng)

    distance = math.hypot(nearest.lat - lat, nearest.lng - lng)
    assert all(math.hypot(v.lat - lat, v.lng - lng) >= distance - 1e-12 for v in SEMARANG.villages)


def test_misplaced_village_is_searchable_but_never_nearest():
    # The source puts Nua Nea 359 km from the rest of its district.
    region = load_region("81.01")

    village = region.search_villages("Nua Nea", 1)[0]

    assert (village.name, village.is_located) == ("Nua Nea", False)
    assert region.find_nearest_village(village.lat, village.lng).is_located


def test_distance_outside_is_zero_inside_the_bounds():
    assert SEMARANG.calculate_distance_outside_km(-6.99, 110.42) == 0


def test_a_tenth_of_a_degree_south_is_11_km_outside():
    distance = SEMARANG.calculate_distance_outside_km(SEMARANG.bounds.south - 0.1, 110.42)

    assert distance == pytest.approx(11.12, abs=0.01)


@given(st.floats(-90, 90), st.floats(-180, 180))
def test_distance_outside_is_at_most_half_the_circumference(lat, lng):
    assert 0 <= SEMARANG.calculate_distance_outside_km(lat, lng) <= 20_016
