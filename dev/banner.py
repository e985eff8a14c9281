from dev.seed.accounts import read_staff_logins
from tilik.services import Services


def format_banner(services: Services) -> str:
    """The addresses and test logins. apiProcess.ts and process.py wait for the API line."""
    settings = services.settings
    has_web_export = (settings.web_directory / "index.html").is_file()
    web_note = "" if has_web_export else " (after `npm run build:web`)"
    lines = [
        "",
        "Tilik dev API",
        f"  API         {settings.public_url}",
        f"  Web export  {settings.public_url}/app/{web_note}",
        f"  Database    {services.engine.url}",
        "",
        "Test logins",
        *(
            f"  {login.role:<11} {login.email:<26} {login.password}"
            for login in read_staff_logins()
        ),
        "",
    ]
    return "\n".join(lines)
