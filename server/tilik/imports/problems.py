"""A row's errors and warnings, before they are put into words."""

import dataclasses
from dataclasses import dataclass


@dataclass(frozen=True)
class Problem:
    field: str
    code: str
    # Fills the placeholders of the code's message.
    parameters: dict[str, object] = dataclasses.field(default_factory=dict)
