"""Forgiving search over village and district names."""

import re
import unicodedata
from collections.abc import Sequence

from rapidfuzz.distance import OSA

ADMINISTRATIVE_WORDS = frozenset({"kel", "kelurahan", "desa", "ds", "kec", "kecamatan"})
DISTRICT_WORDS = frozenset({"kec", "kecamatan"})
MIN_SUBSTRING_LENGTH = 4

# Lower sorts first: (match type, edit count).
Rank = tuple[int, int]


def split_words(text: str) -> list[str]:
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return re.findall(r"[a-z0-9]+", ascii_text.lower())


def normalize_name(text: str) -> str:
    """Drop case, accents, spaces, punctuation and words such as "Kel." from text."""
    return "".join(word for word in split_words(text) if word not in ADMINISTRATIVE_WORDS)


def count_edits(query: str, name: str) -> int | None:
    """Return the edit distance if it is small enough to be a misspelling, else None."""
    max_edit_count = 0 if len(query) < 4 else 1 if len(query) < 8 else 2
    edit_count = OSA.distance(query, name, score_cutoff=max_edit_count)
    return edit_count if edit_count <= max_edit_count else None


def rank_match(query: str, village: str, district: str) -> Rank | None:
    """Rank one village against query, or return None. All three are normalized."""
    full_name = village + district
    if query in (village, full_name):
        return (0, 0)
    if query == district:
        return (1, 0)
    if full_name.startswith(query):
        return (2, 0)
    if len(query) >= MIN_SUBSTRING_LENGTH and query in village:
        return (3, 0)
    if district.startswith(query) or query == district + village:
        return (4, 0)
    for match_type, name in ((5, village), (5, full_name), (6, district)):
        if (edit_count := count_edits(query, name)) is not None:
            return (match_type, edit_count)
    # A street address that names the village: "Jl. Pemuda 148, Sekayu". Longer names first.
    if len(village) >= MIN_SUBSTRING_LENGTH and village in query:
        names_district = district in query.replace(village, "", 1)
        return (7, -len(full_name if names_district else village))
    return None


def search_names(query: str, names: Sequence[tuple[str, str]], limit: int) -> list[int]:
    """Return the indexes of the best matches among normalized (village, district) names."""
    normalized_query = normalize_name(query)
    if not normalized_query:
        return []
    asks_for_district = split_words(query)[0] in DISTRICT_WORDS
    matches = [
        (asks_for_district and district != normalized_query, rank, village, index)
        for index, (village, district) in enumerate(names)
        if (rank := rank_match(normalized_query, village, district)) is not None
    ]
    return [index for *_, index in sorted(matches)[:limit]]
