from hypothesis import given
from hypothesis import strategies as st

from tilik.reports.terms import extract_query_terms, extract_text_terms


def test_text_terms_are_words_and_their_prefixes():
    assert extract_text_terms("Jalan RT 012") == {"jal", "jala", "jalan", "rt", "12"}


def test_number_has_no_prefixes():
    assert extract_text_terms("10425") == {"10425"}


def test_query_drops_a_short_last_word_but_not_a_number():
    assert extract_query_terms("lubang di") == ["lubang"]
    assert extract_query_terms("rt 5") == ["rt", "5"]


@given(st.text())
def test_any_text_finds_itself(text):
    assert set(extract_query_terms(text)) <= extract_text_terms(text)


@given(st.text())
def test_terms_fit_their_column(text):
    assert all(1 <= len(term) <= 12 for term in extract_text_terms(text))
