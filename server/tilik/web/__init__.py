from fastapi import FastAPI

from tilik.settings import Settings


def mount_web_app(app: FastAPI, settings: Settings) -> None:
    """Serve the web version under /app/."""
