import pytest

INDEX_PAGE = '<html><head><title>Tilik</title></head><body><div id="root"></div></body></html>'


@pytest.fixture(autouse=True)
def web_export(settings):
    files = {
        "index.html": INDEX_PAGE,
        "sw.js": "self.skipWaiting();",
        "worker.mjs": "export {};",
        "_expo/index-0123456789abcdef0123456789abcdef.js": "console.log('bundle');\n" * 100,
    }
    for name, content in files.items():
        path = settings.web_directory / name
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(content)
