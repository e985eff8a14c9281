"""Matches header texts to fields."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from rapidfuzz import fuzz, process

from tilik.imports.fields import MONEY_FIELDS, ImportField
from tilik.imports.parsing.numbers import MULTIPLIERS
from tilik.imports.reading.aliases import ABBREVIATIONS, EXCLUDED_WORDS, HEADER_ALIASES

# A column's header texts from top to bottom, such as ("Realisasi", "Fisik (%)").
HeaderPath = tuple[str, ...]

UNIT_WORDS = frozenset(
    {"rp", "idr", "rupiah", "dalam", "in", "persen", "percent", "pct", "hari", "kalender", "days"}
    | MULTIPLIERS.keys()
)
PERCENT_UNIT_PATTERN = re.compile(r"%|\b(?:persen|persentase|percent|pct)\b")
NON_DAY_UNIT_PATTERN = re.compile(r"\b(?:bulan|minggu|kerja|months?|weeks?|working)\b")
CONTRACTOR_PATTERN = re.compile(r"\b(?:penyedia|rekanan|kontraktor|contractor)\b")
# Remarks in parentheses, and "up to this week", which marks a cumulative figure.
REMARK_PATTERN = re.compile(
    r"\(.*?\)|\b(?:s ?[./]? ?d\.?|sampai dengan) (?:bulan|minggu|saat) ini", re.IGNORECASE
)
MAX_HEADER_LENGTH = 200
MIN_SIMILARITY = 90
MIN_FUZZY_LENGTH = 8
# Added to an alias's rank, so that an exact header wins over a partial or misspelt one.
PARTIAL_PENALTY = 100
FUZZY_PENALTY = 200


@dataclass(frozen=True)
class Column:
    index: int
    header: str
    field: ImportField | None
    # Set when several columns match this field equally well; the admin chooses one.
    ambiguous_field: ImportField | None = None
    multiplier: int = 1


def match_columns(paths: Sequence[HeaderPath], default_multiplier: int = 1) -> list[Column]:
    ranks_by_field: dict[ImportField, dict[int, int]] = defaultdict(dict)
    for index, path in enumerate(paths):
        if match := _match_header(path):
            ranks_by_field[match[0]][index] = match[1]

    fields: dict[int, ImportField] = {}
    ambiguous_fields: dict[int, ImportField] = {}
    for field, ranks in ranks_by_field.items():
        best_indexes = [index for index, rank in ranks.items() if rank == min(ranks.values())]
        target = fields if len(best_indexes) == 1 else ambiguous_fields
        target.update(dict.fromkeys(best_indexes, field))

    return [
        Column(
            index=index,
            header=" ".join(" ".join(path).split()),
            field=fields.get(index),
            ambiguous_field=ambiguous_fields.get(index),
            multiplier=find_multiplier(" ".join(path)) or default_multiplier,
        )
        for index, path in enumerate(paths)
    ]


def find_multiplier(text: str) -> int | None:
    """Return the money unit that `text` states, as in "Pagu (Rp juta)" or "Pagu (Rp 000)"."""
    if re.search(r"\((?:rp\.?|x)? ?(?:1\.|')?000\)", text, re.IGNORECASE):
        return 1000
    return next((MULTIPLIERS[word] for word in _split_words(text) if word in MULTIPLIERS), None)


def _split_words(text: str) -> list[str]:
    return [ABBREVIATIONS.get(word, word) for word in re.findall(r"[a-z]+", text.casefold())]


def _create_key(text: str) -> str:
    return "".join(word for word in _split_words(text) if word not in UNIT_WORDS)


ALIAS_INDEX = {
    _create_key(alias): (field, rank)
    for field, aliases in HEADER_ALIASES.items()
    for rank, alias in enumerate([*aliases.split(","), field.value])
}

HEADER_WORDS = frozenset(_split_words(" ".join([*HEADER_ALIASES.values(), *ImportField])))


def has_header_word(text: str) -> bool:
    """A quick test that spares most rows the matching of every column."""
    return not HEADER_WORDS.isdisjoint(_split_words(text)) or _create_key(text) in ALIAS_INDEX


@lru_cache(maxsize=4096)
def _match_header(path: HeaderPath) -> tuple[ImportField, int] | None:
    """Return the field that `path` names and its rank, where a lower rank is a better match."""
    text = " ".join(path).casefold()
    if len(text) > MAX_HEADER_LENGTH or EXCLUDED_WORDS.intersection(_split_words(text)):
        return None
    match = _look_up_alias(path)
    if match is None:
        return None
    if match[0] in MONEY_FIELDS and PERCENT_UNIT_PATTERN.search(text):
        return None
    if match[0] is ImportField.ACTUAL_PCT and "rp" in _split_words(text):
        return None
    if match[0] in (ImportField.ADDRESS, ImportField.NAME) and CONTRACTOR_PATTERN.search(text):
        return None
    if match[0] is ImportField.DURATION_DAYS and NON_DAY_UNIT_PATTERN.search(text):
        return None
    return match


def _look_up_alias(path: HeaderPath) -> tuple[ImportField, int] | None:
    key = _create_key(" ".join(path))
    if key in ALIAS_INDEX:
        return ALIAS_INDEX[key]

    # Without remarks, then without the group headers above it.
    parts = [REMARK_PATTERN.sub(" ", part) for part in path]
    for start in range(len(parts)):
        if match := ALIAS_INDEX.get(_create_key(" ".join(parts[start:]))):
            return match[0], match[1] + PARTIAL_PENALTY

    if len(key) >= MIN_FUZZY_LENGTH and (
        similar := process.extractOne(
            key, list(ALIAS_INDEX), scorer=fuzz.ratio, score_cutoff=MIN_SIMILARITY
        )
    ):
        field, rank = ALIAS_INDEX[similar[0]]
        return field, rank + FUZZY_PENALTY
    return None
