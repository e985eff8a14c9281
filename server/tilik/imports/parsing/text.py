"""Names, free text and categories."""

import re
import textwrap

from tilik.imports.parsing.cells import Cell, CellError, format_cell, normalize_cell

CATEGORY_KEYWORDS = {
    "road": "jalan|jl|jln|trotoar|pedestrian|roads?",
    "bridge": "jembatan|jpo|flyover|bridges?",
    "building": "gedung|bangunan|kantor|puskesmas|sekolah|pasar|aula|buildings?",
    "drainage": "drainase|saluran(?! irigasi)|gorong|polder|pompa|drainage",
    "irrigation": "irigasi|bendung|bendungan|embung|irrigation",
    "other": "lainnya|lain|others?",
}
CATEGORY_PATTERN = re.compile(
    "|".join(rf"\b(?P<{name}>{keywords})\b" for name, keywords in CATEGORY_KEYWORDS.items())
)


def parse_line(cell: Cell) -> str:
    """Return the cell as one line, since sheets wrap long names with line breaks."""
    return " ".join(format_cell(cell).split())


def shorten_name(name: str, max_length: int) -> str:
    """Cut `name` at a word, or inside its first word when that alone is too long."""
    if len(name) <= max_length:
        return name
    return textwrap.wrap(name[: max_length + 1], max_length - 1, break_on_hyphens=False)[0] + "…"


def find_category(text: Cell) -> str | None:
    """Return the category of the first keyword: "Drainase Jalan Mawar" is drainage."""
    match = CATEGORY_PATTERN.search(normalize_cell(text))
    return match.lastgroup if match else None


def parse_category(cell: Cell) -> str:
    category = find_category(cell)
    if category is None:
        raise CellError("invalid_category")
    return category
