"""The cell type that both file formats are read into."""

from datetime import date
from decimal import Decimal

# An empty cell is "". A percent-formatted number is text with its sign, as Excel displays it.
Cell = str | Decimal | date

PLACEHOLDERS = frozenset({"", "-", "--", "–", "—", "n/a", "null", "rp -", "rp-", "rp. -"})


class CellError(ValueError):
    """A cell has no reading, or more than one. `code` selects the message for the user."""

    def __init__(self, code: str) -> None:
        super().__init__(code)
        self.code = code


def is_blank(cell: Cell) -> bool:
    return isinstance(cell, str) and cell.strip().casefold() in PLACEHOLDERS


def format_cell(cell: Cell) -> str:
    if isinstance(cell, Decimal):
        return f"{cell:f}"
    return cell.isoformat() if isinstance(cell, date) else cell


def normalize_cell(cell: Cell) -> str:
    """Return the cell as lower-case text with single spaces and ASCII minus signs."""
    return " ".join(format_cell(cell).casefold().replace("−", "-").replace("–", "-").split())
