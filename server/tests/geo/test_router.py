import pytest


def test_region_describes_kota_semarang(client):
    region = client.get("/geo/region").json()

    assert (region["name"], region["time_zone"]) == ("Kota Semarang", "Asia/Jakarta")
    assert region["bounds"] == {
        "south": -7.1173,
        "west": 110.2671,
        "north": -6.9311,
        "east": 110.5077,
    }
    assert region["districts"][:2] == ["Banyumanik", "Candisari"]
    assert (region["emergency_number"], region["map_style_url"]) == ("112", None)


def test_region_date_is_local_not_utc(client, clock):
    clock.set_time("2027-06-30T17:00:00+00:00")

    region = client.get("/geo/region").json()

    assert (region["today"], region["now"]) == ("2027-07-01", "2027-07-01T00:00:00+07:00")


def test_region_passes_on_its_settings(client, settings):
    settings.emergency_number = "1500-132"
    settings.map_style_url = "https://tiles.example/style.json"

    region = client.get("/geo/region").json()

    assert region["emergency_number"] == "1500-132"
    assert region["map_style_url"] == "https://tiles.example/style.json"


def test_search_returns_the_village_with_its_address_and_point(client):
    items = client.get("/geo/search", params={"q": "kel. tembalang", "limit": 1}).json()["items"]

    assert items == [
        {
            "address": "Tembalang, Tembalang",
            "village": "Tembalang",
            "district": "Tembalang",
            "lat": -7.05144,
            "lng": 110.4398,
        }
    ]


def test_search_without_a_match_is_an_empty_list(client):
    assert client.get("/geo/search", params={"q": "Yogyakarta"}).json()["items"] == []


def test_search_refuses_a_query_over_200_characters(client):
    response = client.get("/geo/search", params={"q": "a" * 201})

    assert (response.status_code, response.json()["errors"][0]["field"]) == (422, "q")


def test_reverse_returns_the_nearest_village(client):
    result = client.get("/geo/reverse", params={"lat": -7.051, "lng": 110.44}).json()

    assert result["address"] == "Tembalang, Tembalang"


def test_reverse_names_no_village_for_a_point_in_jakarta(client):
    response = client.get("/geo/reverse", params={"lat": -6.2, "lng": 106.8})

    assert (response.status_code, response.json()["code"]) == (404, "outside_region")


@pytest.mark.parametrize("lat", ["91", "nan", "inf", "south"])
def test_reverse_refuses_an_invalid_latitude(client, lat):
    response = client.get("/geo/reverse", params={"lat": lat, "lng": 110.44})

    assert (response.status_code, response.json()["errors"][0]["field"]) == (422, "lat")


def test_villages_lists_the_whole_region(client):
    assert len(client.get("/geo/villages").json()["items"]) == 177


def test_base_map_is_gzipped_geojson(client):
    response = client.get("/geo/base-map")

    assert response.headers["Content-Encoding"] == "gzip"
    assert response.json()["type"] == "FeatureCollection"


@pytest.mark.parametrize("path", ["/geo/villages", "/geo/base-map"])
def test_unchanged_response_is_304(client, path):
    etag = client.get(path).headers["ETag"]

    assert client.get(path, headers={"If-None-Match": etag}).status_code == 304
