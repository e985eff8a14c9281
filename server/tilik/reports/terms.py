"""Turns text into the terms of the report search index."""

import re
import unicodedata

from tilik.reports.models import MAX_TERM_LENGTH

MIN_PREFIX_LENGTH = 3
MAX_QUERY_TERM_COUNT = 8


def extract_text_terms(text: str) -> set[str]:
    """Return every word and its prefixes, so that a partly typed word is an exact lookup."""
    words = _split_words(text)
    prefixes = {
        word[:length]
        for word in words
        if not word.isdigit()
        for length in range(MIN_PREFIX_LENGTH, len(word))
    }
    return {*words, *prefixes}


def extract_query_terms(query: str) -> list[str]:
    """Return the terms that a match must have.

    A short last word may be partly typed and has no prefix entry, so it is dropped.
    """
    words = _split_words(query)
    if len(words) > 1 and len(words[-1]) < MIN_PREFIX_LENGTH and not words[-1].isdigit():
        words.pop()
    return list(dict.fromkeys(words))[:MAX_QUERY_TERM_COUNT]


def _split_words(text: str) -> list[str]:
    """Drop case, accents, punctuation and leading zeros: "#0987" is the word "987"."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    plain_text = "".join(char for char in decomposed_text if not unicodedata.combining(char))
    words = re.findall(r"[^\W_]+", plain_text)
    return [re.sub(r"^0+(?=\d)", "", word)[:MAX_TERM_LENGTH] for word in words]
