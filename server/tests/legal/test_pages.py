import pytest
from bs4 import BeautifulSoup


def open_page(viewer, path):
    return BeautifulSoup(viewer.get(path).raise_for_status().text, "html.parser")


@pytest.mark.parametrize(
    ("page", "language", "expected_title"),
    [
        ("terms", "en", "Terms of use"),
        ("terms", "id", "Syarat Penggunaan"),
        ("privacy", "en", "Privacy notice"),
        ("privacy", "id", "Kebijakan Privasi"),
        ("contact", "en", "Contact"),
        ("contact", "id", "Kontak"),
        ("delete-account", "en", "Delete your account"),
        ("delete-account", "id", "Hapus Akun"),
    ],
)
def test_page_is_served_in_each_language(viewer, page, language, expected_title):
    document = open_page(viewer, f"/legal/{page}?lang={language}")

    assert (document.html["lang"], document.h1.text) == (language, expected_title)


def test_default_language_is_indonesian(viewer):
    assert open_page(viewer, "/legal/terms").html["lang"] == "id"


def test_unknown_page_is_a_404(viewer):
    assert viewer.get("/legal/layout").status_code == 404


def test_department_details_stay_text(viewer, settings):
    settings.department_name = "Dinas <script>PU</script> & Tata Ruang"
    settings.department_email = 'pu@example.go.id" onclick="x'

    document = open_page(viewer, "/legal/contact")

    assert document.dd.text == "Dinas <script>PU</script> & Tata Ruang"
    assert document.dl.a.attrs == {"href": 'mailto:pu@example.go.id" onclick="x'}


def test_unset_details_are_left_out(viewer, settings):
    settings.department_phone = "024 555 0100"

    document = open_page(viewer, "/legal/contact?lang=en")

    assert [term.text for term in document.find_all("dt")] == ["Department", "Phone"]
    assert document.dl.a["href"] == "tel:0245550100"


def test_deletion_page_says_what_is_kept_and_links_to_account(viewer):
    document = open_page(viewer, "/legal/delete-account?lang=en")

    assert "comments and reports" in document.find("h2", string="What is kept").find_next("p").text
    assert document.find("a", string="Open Account")["href"] == "/app/account"
