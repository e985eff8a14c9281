from typing import Annotated

from pydantic import Field

from tilik.push.models import Language
from tilik.schemas import RequestModel


class DeviceRegistration(RequestModel):
    token: Annotated[str, Field(max_length=255, pattern=r"^Expo(nent)?PushToken\[[!-~]+\]$")]
    language: Language = Language.INDONESIAN
