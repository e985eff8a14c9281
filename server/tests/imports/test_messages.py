from string import Formatter

import pytest

from tilik.imports.messages import MESSAGES


def list_placeholders(template):
    return {name for _, name, _, _ in Formatter().parse(template) if name}


@pytest.mark.parametrize("code", MESSAGES)
def test_both_languages_use_the_same_placeholders(code):
    assert list_placeholders(MESSAGES[code].en) == list_placeholders(MESSAGES[code].id)
