"""The terms, the privacy notice, the contact page and the account deletion page."""

from typing import Literal

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from tilik.dependencies import ServicesDep
from tilik.errors import NotFoundError

PAGE_TITLES = {
    "terms": {"id": "Syarat Penggunaan", "en": "Terms of use"},
    "privacy": {"id": "Kebijakan Privasi", "en": "Privacy notice"},
    "contact": {"id": "Kontak", "en": "Contact"},
    "delete-account": {"id": "Hapus Akun", "en": "Delete your account"},
}
RESPONSE_HEADERS = {
    "Cache-Control": "no-cache",
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'"
    ),
}

router = APIRouter(include_in_schema=False)
templates = Environment(
    loader=PackageLoader("tilik.legal"), autoescape=True, undefined=StrictUndefined
)


@router.get("/legal/{page}")
def get_legal_page(
    services: ServicesDep, page: str, lang: Literal["id", "en"] = "id"
) -> HTMLResponse:
    if page not in PAGE_TITLES:
        raise NotFoundError("page", page)
    settings = services.settings
    html = templates.get_template(f"{lang}/{page}.jinja").render(
        page=page,
        language=lang,
        titles={name: titles[lang] for name, titles in PAGE_TITLES.items()},
        region_name=services.region.name,
        emergency_number=settings.emergency_number,
        department={
            "name": settings.department_name,
            "email": settings.department_email,
            "phone": settings.department_phone,
            "address": settings.department_address,
        },
    )
    return HTMLResponse(html, headers=RESPONSE_HEADERS)
