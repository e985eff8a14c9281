"""The settings, with the checks that only a production server makes."""

import os
from ipaddress import ip_network
from pathlib import Path
from urllib.parse import urlsplit

from pydantic import SecretStr, ValidationError, field_validator
from pydantic_settings import SettingsError
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from tilik.geo.region import load_region
from tilik.settings import Settings

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
LOOPBACK_HOSTS = {"localhost", "127.0.0.1"}


class ConfigurationError(Exception):
    """The server cannot start. The message names the setting to change."""


class ProductionSettings(Settings):
    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, database_url: str) -> str:
        try:
            database_name = make_url(database_url).database
        except (ArgumentError, ValueError):
            database_name = None
        if not database_name:
            raise ValueError("must look like mysql+pymysql://USER:PASSWORD@HOST:PORT/DATABASE")
        if database_name.endswith("_dev"):
            raise ValueError("must not name a database ending in _dev, which holds test logins")
        return database_url

    @field_validator("public_url")
    @classmethod
    def check_public_url(cls, public_url: str) -> str:
        url = urlsplit(public_url)
        is_local_trial = url.scheme == "http" and url.hostname in LOOPBACK_HOSTS
        origin = f"{url.scheme}://{url.netloc}"
        if not (url.scheme == "https" or is_local_trial) or public_url.rstrip("/") != origin:
            raise ValueError("must be an HTTPS address with no path, such as https://tilik.example")
        return origin

    @field_validator("secret_key")
    @classmethod
    def check_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_KEY_LENGTH or (
            len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate it with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("media_directory")
    @classmethod
    def check_media_directory(cls, media_directory: Path) -> Path:
        if not (media_directory.is_dir() and os.access(media_directory, os.W_OK)):
            raise ValueError(f"must be an existing, writable directory; {media_directory} is not")
        return media_directory.resolve()

    @field_validator("web_directory")
    @classmethod
    def check_web_directory(cls, web_directory: Path) -> Path:
        if not (web_directory / "index.html").is_file():
            raise ValueError(
                f"must hold the output of `npm run build:web`; {web_directory} does not"
            )
        return web_directory

    @field_validator("trusted_proxies")
    @classmethod
    def check_trusted_proxies(cls, trusted_proxies: str) -> str:
        # Uvicorn silently ignores a mistyped entry, and "*" lets clients choose their address.
        for entry in trusted_proxies.split(","):
            if ip_network(entry.strip()).prefixlen == 0:
                raise ValueError(f"must list the proxies' own addresses, not {entry}")
        return trusted_proxies

    @field_validator("region_code")
    @classmethod
    def check_region_code(cls, region_code: str) -> str:
        return load_region(region_code).code

    @field_validator("allow_http_cameras")
    @classmethod
    def check_allow_http_cameras(cls, allow_http_cameras: bool) -> bool:
        if allow_http_cameras:
            raise ValueError("must be false, since browsers and phones block HTTP streams")
        return allow_http_cameras


def load_production_settings() -> ProductionSettings:
    """Read the environment, and report every unusable setting at once."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = [
            f"{str(item['loc'][0]).upper()}: {item['msg'].removeprefix('Value error, ')}"
            for item in error.errors()
        ]
        raise ConfigurationError("\n".join(lines)) from None
    except SettingsError as error:
        raise ConfigurationError(f"{error}: a list setting must be a JSON array") from None
