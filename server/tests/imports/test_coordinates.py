from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tilik.imports.parsing.cells import CellError
from tilik.imports.parsing.coordinates import parse_coordinates, parse_degrees


@pytest.mark.parametrize(
    "cell",
    [
        "-7,05, 110,4",
        "-7,05,110,4",
        "-7.05 110.4",
        "(-7.05; 110.4)",
        "110.4, -7.05",
        "7°3'0\"S 110°24'0\"E",
        "7° 3' LS, 110° 24' BT",
        "S 7.05 E 110.4",
        "https://www.google.com/maps/@-7.05,110.4,17z",
    ],
)
def test_coordinate_pair_is_read(cell):
    assert parse_coordinates(cell) == (-7.05, 110.4)


@pytest.mark.parametrize("cell", ["-7,0512", "-7,05", "-70.512, 1.104.381", "dekat pasar", "0, 0"])
def test_cell_without_a_pair_is_refused(cell):
    with pytest.raises(CellError, match="invalid_coordinates"):
        parse_coordinates(cell)


def test_angle_beyond_its_limit_is_refused():
    with pytest.raises(CellError, match="invalid_coordinates"):
        parse_degrees("110,4", limit=90)


@given(
    lat=st.decimals("-11", "6", places=6),
    lng=st.decimals("95", "141", places=6),
    decimal_mark=st.sampled_from(".,"),
    separator=st.sampled_from([", ", ",", " ", "; ", " / "]),
)
def test_formatted_pair_reads_back(lat, lng, decimal_mark, separator):
    cell = separator.join(f"{angle:f}".replace(".", decimal_mark) for angle in (lat, lng))

    assert parse_coordinates(cell) == (float(lat), float(lng))


@given(st.text() | st.text("0123456789.,-°'\" se"))
def test_any_text_gives_a_point_on_earth_or_a_cell_error(cell):
    with suppress(CellError):
        lat, lng = parse_coordinates(cell)
        assert abs(lat) <= 90
        assert abs(lng) <= 180
