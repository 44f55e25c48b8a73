import pytest

from koupe.api.schemas import normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  one\r\ntwo\n", "one\ntwo"),
        ("Koupe\u0301", "Koupé"),
        ("a\x00b\x1b", "ab"),
        ("half \ud83d", "half"),
        ("👩\u200d🦰", "👩\u200d🦰"),
        ("\u200b \ufeff", ""),
        ("<b>'; --</b>", "<b>'; --</b>"),
    ],
    ids=["line breaks", "accent", "controls", "surrogate", "joined emoji", "invisible", "markup"],
)
def test_text_is_normalized(text, expected):
    assert normalize_text(text) == expected
