"""Finds the operator's terms in a text, whatever its case and accents."""

import re
import unicodedata
from dataclasses import dataclass
from pathlib import Path

from koupe.api.schemas import remove_format_characters

DEFAULT_PATH = Path(__file__).with_name("word_list.txt")
WORD_PATTERN = re.compile(r"[^\W_]+")


@dataclass(frozen=True)
class WordList:
    # Maps a normalised term, with a space at each word boundary, to the term as it was written.
    terms: dict[str, str]

    def find_terms(self, text: str) -> list[str]:
        normalized_text = f" {_normalize_words(text)} "
        return [term for search_key, term in self.terms.items() if search_key in normalized_text]


def load_word_list(path: Path | None) -> WordList:
    """Read the bundled list when `path` is None."""
    lines = (path or DEFAULT_PATH).read_text(encoding="utf-8-sig").splitlines()
    terms = [line.partition("#")[0].strip() for line in lines]
    return WordList({_build_search_key(term): term for term in terms if _normalize_words(term)})


def _build_search_key(term: str) -> str:
    words = _normalize_words(term)
    return f" {words}" if term.endswith("*") else f" {words} "


def _normalize_words(text: str) -> str:
    """Join the words with single spaces. `casefold` also maps the Greek final sigma to a sigma."""
    decomposed = unicodedata.normalize("NFKD", remove_format_characters(text))
    letters = "".join(character for character in decomposed if not unicodedata.combining(character))
    return " ".join(WORD_PATTERN.findall(letters.casefold()))
