import pytest

from koupe.moderation.word_list import load_word_list


@pytest.fixture
def word_list(tmp_path):
    path = tmp_path / "words.txt"
    text = "scam\r\n# comment\r\n\r\n*\r\nκλέφτης\r\nWestern Union # a phrase\r\noplicht*\r\n"
    path.write_text(text, encoding="utf-8-sig")
    return load_word_list(path)


@pytest.mark.parametrize(
    ("text", "expected_term"),
    [
        ("What a SCAM!", "scam"),
        ("scàm", "scam"),
        ("sc\u200bam", "scam"),
        ("\uff53\uff43\uff41\uff4d", "scam"),
        ("a_scam", "scam"),
        ("ΚΛΕΦΤΗΣ", "κλέφτης"),
        ("κλεφτησ", "κλέφτης"),
        ("pay by western-\n union", "Western Union"),
        ("Oplichters!", "oplicht*"),
    ],
)
def test_term_matches_as_people_type_it(word_list, text, expected_term):
    assert word_list.find_terms(text) == [expected_term]


@pytest.mark.parametrize("text", ["scampi", "noscam", "western hair union", "comment", "*", ""])
def test_other_text_does_not_match(word_list, text):
    assert word_list.find_terms(text) == []


@pytest.mark.parametrize("text", ["Fucking awful", "Είσαι ΜΑΛΑΚΑΣ", "Wat een klootzak"])
def test_bundled_list_covers_each_language(text):
    assert len(load_word_list(None).find_terms(text)) == 1


@pytest.mark.parametrize(
    "text",
    [
        "Θέλω μαλακά μαλλιά και μαλακές μπούκλες για τον γάμο μου",
        "Dick de Cock, pruik na kanker, pikzwart",
        "Flame-retardant wig, collected in Scunthorpe",
    ],
)
def test_bundled_list_passes_ordinary_text(text):
    assert load_word_list(None).find_terms(text) == []
