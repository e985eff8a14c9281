"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that commands which only touch the database need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=1, le=30)


class Settings(DatabaseSettings):
    public_url: str
    secret_key: SecretStr
    media_directory: Path
    web_directory: Path = Path(__file__).parents[2] / "dist"
    trusted_proxies: str = "127.0.0.1"

    region_code: str = "33.74"
    emergency_number: str = "112"
    map_style_url: str | None = None
    allow_http_cameras: bool = False

    department_name: str = "Dinas Pekerjaan Umum"
    department_email: str | None = None
    department_phone: str | None = None
    department_address: str | None = None
    oc4ids_prefix: str | None = None

    expo_push_url: str = "https://exp.host/--/api/v2/push"
    expo_access_token: SecretStr | None = None

    # App URIs, besides the web version's, to which a sign-in code may be relayed.
    app_redirect_uris: list[str] = ["tilik://sign-in-callback"]
    google_client_id: str | None = None
    google_client_secret: SecretStr | None = None
    facebook_app_id: str | None = None
    facebook_app_secret: SecretStr | None = None
    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None

    android_package: str | None = None
    android_certificate_fingerprints: list[str] = []
    ios_app_id: str | None = None
