import pytest


@pytest.mark.parametrize("name", ["assetlinks.json", "apple-app-site-association"])
def test_an_unconfigured_association_is_not_found(viewer, name):
    assert viewer.get(f"/.well-known/{name}").status_code == 404


def test_the_android_association_names_the_package_and_its_key(viewer, settings):
    settings.android_package = "id.example.tilik"
    settings.android_certificate_fingerprints = ["AA:BB"]

    assert viewer.get("/.well-known/assetlinks.json").json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "id.example.tilik",
                "sha256_cert_fingerprints": ["AA:BB"],
            },
        }
    ]


def test_the_ios_association_covers_project_links_only(viewer, settings):
    settings.ios_app_id = "TEAM123456.id.example.tilik"

    details = viewer.get("/.well-known/apple-app-site-association").json()["applinks"]["details"]

    assert details == [
        {"appIDs": ["TEAM123456.id.example.tilik"], "components": [{"/": "/app/projects/*"}]}
    ]
