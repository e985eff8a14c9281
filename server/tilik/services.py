from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date

from sqlalchemy import Engine

from tilik.clock import Clock
from tilik.files.storage import FileStorage
from tilik.geo.region import Region
from tilik.push.sender import PushSender
from tilik.settings import Settings
from tilik.social.providers import IdentityProvider


@dataclass(frozen=True)
class Services:
    """Everything outside the process that the app depends on. An entry point builds it."""

    settings: Settings
    engine: Engine
    clock: Clock
    file_storage: FileStorage
    push_sender: PushSender
    identity_providers: Mapping[str, IdentityProvider]
    region: Region

    def get_today(self) -> date:
        """Return the current date in the region's time zone."""
        return self.clock.now().astimezone(self.region.time_zone).date()
