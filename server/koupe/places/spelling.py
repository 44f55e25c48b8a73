"""Comparison keys that make the spellings of one name equal across Greek and Latin script.

Each `compute_*` function accepts one word or several separated by whitespace, so a whole
vocabulary can be converted in one call.
"""

import re
import unicodedata

_COMBINING_MARK = re.compile("[\u0300-\u036f]")
_WORD = re.compile(r"[a-z0-9]+")
_GREEK_LETTER = re.compile("[\u0370-\u03ff\u1f00-\u1fff]")
_GREEK_TO_LATIN = str.maketrans(
    dict(zip("αβγδεζηικλμνξοπρσςτυφω", "avgdeziiklmnxoprsstyfo", strict=True))
    | {"θ": "th", "χ": "ch", "ψ": "ps"}
)

# Applied in order. Letters that Greeklish uses for more than one sound (x, b) merge those sounds.
_PHONETIC_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        ("ij", "i"),
        (r"\by(?=[aeiou])|(?<=[ae])y(?=i)", "gi"),
        ("th", "T"),
        ("ph", "f"),
        ("dh", "d"),
        ("gh", "g"),
        ("[ck]?h|ks", "x"),
        ("c", "k"),
        ("w", "o"),
        ("o[uy]", "u"),
        ("(?<=[ae])[uyf]", "v"),
        ("ai", "e"),
        ("[eo]i|y", "i"),
        ("m[pb]|b", "v"),
        ("n[td]", "d"),
        ("n?g[kg]?|nk", "g"),
        ("gie", "ge"),
        (r"([a-z])(?=\1)", ""),
    ]
]
_CASE_ENDING = re.compile(r"(?<=\w\w\w)(?:i?(?:o[ns]?|us?)|[aei]s?)\b")
_VISUAL_GREEKLISH = str.maketrans({"8": "th", "9": "th", "3": "x", "h": "i", "u": "y"})

_ELOT_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        ("ου", "ou"),
        (r"(?<=[αε])υ(?=[θκξπσςτφχψ]|\b)", "f"),
        ("(?<=[αε])υ", "v"),
        ("γ(?=[γξχ])", "n"),
        (r"^μπ", "b"),
    ]
]


def is_greek(text: str) -> bool:
    return _GREEK_LETTER.search(text) is not None


def remove_accents(text: str) -> str:
    return _COMBINING_MARK.sub("", unicodedata.normalize("NFKD", text))


def compute_literal_key(text: str) -> str:
    """Return `text` in unaccented lower-case Latin letters, converted letter by letter."""
    key = remove_accents(text).lower().replace("ου", "ou")
    return key if key.isascii() else key.translate(_GREEK_TO_LATIN)


def split_words(literal_key: str) -> list[str]:
    return _WORD.findall(literal_key)


def split_literal_words(text: str) -> list[str]:
    return split_words(compute_literal_key(text))


def compute_keystroke_key(literal_key: str) -> str:
    """Give each Greek letter one character, so that one Greek typing error is one edit."""
    return literal_key.replace("th", "q").replace("ch", "c").replace("ps", "w").replace("ou", "oy")


def compute_phonetic_key(literal_key: str) -> str:
    """Merge spellings that sound alike in Greek: chalandri, xalandri and halandri are equal."""
    key = literal_key
    for pattern, replacement in _PHONETIC_RULES:
        key = pattern.sub(replacement, key)
    return key


def compute_stem_key(phonetic_key: str) -> str:
    """Remove Greek case endings: Ηράκλειο and Ηρακλείου are equal."""
    return _CASE_ENDING.sub("", phonetic_key)


def list_phonetic_keys(literal_word: str) -> set[str]:
    """Return the keys of a typed word read by sound (athina) and by letter shape (a8hna)."""
    readings = {
        literal_word,
        literal_word.translate(_VISUAL_GREEKLISH),
        "th".join(part.translate(_VISUAL_GREEKLISH) for part in literal_word.split("th")),
    }
    return {compute_phonetic_key(reading) for reading in readings}


def romanize_name(name: str) -> str:
    """Return a Greek name in Latin letters for display, following ELOT 743."""
    return re.sub(r"\w+", lambda match: _romanize_word(match.group()), name)


def _romanize_word(word: str) -> str:
    # The diaeresis stays until the digraph rules have run, because it separates two vowels.
    letters = unicodedata.normalize("NFD", word.lower()).replace("\u0301", "")
    letters = unicodedata.normalize("NFC", letters)
    for pattern, replacement in _ELOT_RULES:
        letters = pattern.sub(replacement, letters)
    latin_word = remove_accents(letters).translate(_GREEK_TO_LATIN)
    return latin_word.capitalize() if word[0].isupper() else latin_word
