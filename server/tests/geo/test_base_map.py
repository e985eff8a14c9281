import pytest
import shapely
from shapely.geometry import shape

from tilik.geo.base_map import build_base_map
from tilik.geo.region import load_region


def get_geometry(base_map, layer):
    return shape(next(f.geometry for f in base_map.features if f.properties.layer == layer))


def list_names(base_map, layer):
    return [f.properties.name for f in base_map.features if f.properties.layer == layer]


@pytest.fixture(scope="module")
def semarang_map():
    return build_base_map(load_region("33.74"))


def test_land_holds_the_city_centre_but_not_the_java_sea(semarang_map):
    land = get_geometry(semarang_map, "land")

    assert shapely.contains_xy(land, 110.4229, -6.9904)
    assert not shapely.contains_xy(land, 110.40, -6.85)


def test_territory_excludes_the_neighbouring_town_of_ungaran(semarang_map):
    territory = get_geometry(semarang_map, "territory")

    assert shapely.contains_xy(territory, 110.4229, -6.9904)
    assert not shapely.contains_xy(territory, 110.405, -7.139)


@pytest.mark.parametrize("layer", ["village_border", "district_border"])
def test_borders_stop_at_the_coast(semarang_map, layer):
    land = get_geometry(semarang_map, "land").buffer(0.0002)

    assert land.contains(get_geometry(semarang_map, layer))


def test_each_district_and_village_has_a_label(semarang_map):
    assert len(list_names(semarang_map, "district_label")) == 16
    assert len(list_names(semarang_map, "village_label")) == 177


@pytest.mark.parametrize(
    "code",
    [
        pytest.param("32.73", id="inland city"),
        pytest.param("31.01", id="small islands"),
        pytest.param("65.03", id="international border"),
        pytest.param("93.01", id="large regency"),
    ],
)
def test_other_regions_have_land_and_district_labels(code):
    region = load_region(code)

    base_map = build_base_map(region)

    assert get_geometry(base_map, "land").area > 0
    assert list_names(base_map, "district_label") == region.districts
