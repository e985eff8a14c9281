from sqlalchemy.exc import OperationalError

from tilik.projects.catalog import Catalog


def get_page(viewer, project):
    return viewer.get(f"/app/projects/{project['id']}").text


def test_a_published_project_has_its_title_and_progress(viewer, create_project):
    page = get_page(viewer, create_project(name="Jalan Pemuda", actual_pct=45.5))

    assert page.count("<title>") == 1
    assert "<title>Jalan Pemuda · Tilik</title>" in page
    assert 'property="og:description" content="Realisasi fisik 45,5% dari rencana 49,73%.' in page


def test_markup_in_a_name_stays_text(viewer, create_project):
    page = get_page(viewer, create_project(name='"></title><script>\\1</script>'))

    assert "<script>" not in page
    assert 'content="&quot;&gt;&lt;/title&gt;&lt;script&gt;\\1&lt;/script&gt;"' in page


def test_an_unpublished_project_has_the_default_page(viewer, create_project):
    page = get_page(viewer, create_project(published=False))

    assert page == viewer.get("/app/").text


def test_the_page_loads_while_the_database_is_down(viewer, create_project, monkeypatch):
    async def raise_database_error(_catalog):
        raise OperationalError("SELECT 1", None, ConnectionRefusedError())

    project = create_project()
    monkeypatch.setattr(Catalog, "get_state", raise_database_error)

    assert "<title>Tilik</title>" in get_page(viewer, project)
