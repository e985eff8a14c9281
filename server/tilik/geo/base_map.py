"""The web version's base map: the coast, and approximate borders between village points.

No open data set has village polygons, so a border is the line halfway between two villages.
"""

import itertools
import math
import statistics
from collections import defaultdict
from collections.abc import Sequence

import shapely
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from tilik.geo.archive import read_land_tiles, read_region_index
from tilik.geo.region import Region, Village, load_villages
from tilik.geo.schemas import BaseMap, BaseMapFeature, BaseMapLayer, BaseMapProperties

GRID_DEGREES = 0.0001
# Land reaches further than borders, so that a wide window shows no edge.
MIN_LAND_MARGIN_DEGREES = 1.0
BORDER_MARGIN_DEGREES = 0.35


def build_box(bounds: Sequence[float], margin_degrees: float = 0) -> shapely.Polygon:
    south, west, north, east = bounds
    return shapely.box(
        west - margin_degrees, south - margin_degrees, east + margin_degrees, north + margin_degrees
    )


def load_land(extent: shapely.Polygon) -> BaseGeometry:
    west, south, east, north = extent.bounds
    corners = itertools.product(
        range(math.floor(south), math.ceil(north)), range(math.floor(west), math.ceil(east))
    )
    tiles = [shapely.from_geojson(tile) for tile in read_land_tiles(corners)]
    return shapely.union_all(tiles).intersection(extent)


def load_nearby_villages(extent: shapely.Polygon) -> list[tuple[str, Village]]:
    """Return (region code, village) inside extent. Neighbours close the region's outer cells."""
    by_point = {
        (village.lat, village.lng): (code, village)
        for code, entry in read_region_index().items()
        if build_box(entry["bounds"]).intersects(extent)
        for village in load_villages(code)
        if village.is_located and shapely.intersects_xy(extent, village.lng, village.lat)
    }
    return list(by_point.values())


def extract_borders(areas: Sequence[BaseGeometry], land: BaseGeometry) -> BaseGeometry:
    """Return each edge of areas once, where it is on land."""
    edges = shapely.union_all([area.boundary for area in areas]).intersection(land)
    return shapely.line_merge(edges)


def create_feature(
    layer: BaseMapLayer, geometry: BaseGeometry, name: str | None = None
) -> BaseMapFeature:
    return BaseMapFeature(
        properties=BaseMapProperties(layer=layer, name=name),
        geometry=dict(mapping(shapely.set_precision(geometry, GRID_DEGREES))),
    )


def create_labels(region: Region) -> list[BaseMapFeature]:
    villages = [village for village in region.villages if village.is_located]
    labels = [
        create_feature("village_label", shapely.Point(v.lng, v.lat), v.name) for v in villages
    ]
    for district in region.districts:
        members = [village for village in villages if village.district == district]
        centre = shapely.Point(
            statistics.median(village.lng for village in members),
            statistics.median(village.lat for village in members),
        )
        labels.append(create_feature("district_label", centre, district))
    return labels


def build_base_map(region: Region) -> BaseMap:
    south, west, north, east = region.bounds
    land_margin = max(MIN_LAND_MARGIN_DEGREES, north - south, east - west)
    land = load_land(build_box(region.bounds, land_margin))

    extent = build_box(region.bounds, BORDER_MARGIN_DEGREES)
    villages = load_nearby_villages(extent)
    points = shapely.MultiPoint([(village.lng, village.lat) for _, village in villages])
    cells = shapely.voronoi_polygons(points, extend_to=extent, ordered=True).geoms
    cells_by_district = defaultdict(list)
    for (code, village), cell in zip(villages, cells, strict=True):
        cells_by_district[code, village.district].append(cell)

    own_cells, own_districts, other_districts = [], [], []
    for (code, _), members in cells_by_district.items():
        if code == region.code:
            own_cells += members
            own_districts.append(shapely.union_all(members))
        else:
            other_districts.append(shapely.union_all(members))

    # The outermost cells end on the extent's edge, which is not a border.
    border_land = land.intersection(extent.buffer(-GRID_DEGREES))
    features = [
        create_feature("land", land),
        create_feature("territory", shapely.union_all(own_districts).intersection(border_land)),
        create_feature("neighbour_border", extract_borders(other_districts, border_land)),
        create_feature("village_border", extract_borders(own_cells, border_land)),
        create_feature("district_border", extract_borders(own_districts, border_land)),
        *create_labels(region),
    ]
    return BaseMap(features=features)
