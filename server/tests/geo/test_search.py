import pytest
from hypothesis import given
from hypothesis import strategies as st

from tilik.geo.region import load_region

SEMARANG = load_region("33.74")


@pytest.mark.parametrize(
    "query",
    [
        "Sumurboto",
        "SUMUR BOTO",
        "  sumur-boto. ",
        "Kel. Sumurboto",
        "kel.sumurboto",
        "Desa Sumurboto",
        "Kelurahan Sumurboto, Kec. Banyumanik",
        "Banyumanik Sumurboto",
        "Sumurbóto",
        "sumurb",
        "Sumurbotto",
        "Sumrubota",
        "Jl. Durian Raya 12, Sumurboto, Banyumanik",
    ],
)
def test_query_finds_sumurboto_first(query):
    assert SEMARANG.search_villages(query, 5)[0].name == "Sumurboto"


def test_village_outranks_the_other_villages_of_its_namesake_district():
    names = [village.name for village in SEMARANG.search_villages("Tembalang", 2)]

    assert names == ["Tembalang", "Bulusan"]


def test_district_name_lists_its_villages():
    villages = SEMARANG.search_villages("Kec. Genuk", 20)

    assert [village.district for village in villages] == ["Genuk"] * 13


@pytest.mark.parametrize("query", ["", "   ", "Kel.", "?!", "🚧", "Yogyakarta", "xq"])
def test_query_without_a_match_finds_nothing(query):
    assert SEMARANG.search_villages(query, 5) == []


def test_every_village_is_found_first_by_its_name_and_district():
    missed = [
        village
        for village in SEMARANG.villages
        if SEMARANG.search_villages(f"{village.name}, {village.district}", 1) != [village]
    ]

    assert missed == []


@given(st.sampled_from([v for v in SEMARANG.villages if len(v.name) >= 6]), st.data())
def test_one_dropped_letter_still_finds_the_village(village, data):
    index = data.draw(st.integers(0, len(village.name) - 1))
    query = village.name[:index] + village.name[index + 1 :]

    assert village in SEMARANG.search_villages(query, 10)


@given(st.text(max_size=200), st.integers(1, 20))
def test_any_text_gives_at_most_limit_distinct_villages(query, limit):
    villages = SEMARANG.search_villages(query, limit)

    assert len(set(villages)) == len(villages) <= limit
