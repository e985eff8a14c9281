"""A row's errors and warnings, before they are put into words."""

import dataclasses
from collections.abc import Mapping
from dataclasses import dataclass


@dataclass(frozen=True)
class Problem:
    field: str
    code: str
    # Fills the placeholders of the code's message.
    parameters: Mapping[str, object] = dataclasses.field(default_factory=dict)
