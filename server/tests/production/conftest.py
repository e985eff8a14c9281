import secrets

import pytest


@pytest.fixture(scope="module")
def production_environment(migrated_engine, tmp_path_factory):
    web_directory = tmp_path_factory.mktemp("web")
    (web_directory / "index.html").write_text("<title>Tilik</title>")
    return {
        "DATABASE_URL": migrated_engine.url.render_as_string(hide_password=False),
        "PUBLIC_URL": "https://tilik.test",
        "SECRET_KEY": secrets.token_hex(32),
        "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
        "WEB_DIRECTORY": str(web_directory),
    }
