import re
import unicodedata
from collections.abc import Iterable

from stillin.members.names import FORMER_PLAYER_NAME

MIN_NAME_WORD_LENGTH = 3


class Redactor:
    """Replaces whole-word, case-insensitive occurrences of `terms` with "Former player".

    A term is kept where it is only part of one of `other_names`, as "Sam" is of "Sam Jones".
    """

    def __init__(self, terms: Iterable[str], other_names: Iterable[str]) -> None:
        term_pattern = _build_pattern(terms)
        term = re.compile(term_pattern, re.IGNORECASE)
        longer_names = [
            name
            for name in (*other_names, FORMER_PLAYER_NAME)
            if term.search(name) and not term.fullmatch(name)
        ]
        self._pattern = re.compile(
            f"(?P<kept>{_build_pattern(longer_names)})|(?:{term_pattern})(?: (?:{term_pattern}))*",
            re.IGNORECASE,
        )

    def redact(self, text: str) -> str:
        return self._pattern.sub(lambda match: match["kept"] or FORMER_PLAYER_NAME, text)


def list_name_words(name: str) -> list[str]:
    return [word for word in name.split() if len(word) >= MIN_NAME_WORD_LENGTH]


def _build_pattern(phrases: Iterable[str]) -> str:
    """Return a pattern for any of `phrases`, longest first. With none, it matches nothing."""
    ordered = sorted(phrases, key=len, reverse=True)
    return "|".join(_build_phrase_pattern(phrase) for phrase in ordered) or "(?!)"


def _build_phrase_pattern(phrase: str) -> str:
    body = r"\s+".join(re.sub("['’]", "['’]", re.escape(word)) for word in phrase.split())
    prefix = r"(?<!\w)" if _needs_word_boundary(phrase[0]) else ""
    suffix = r"(?!\w)" if _needs_word_boundary(phrase[-1]) else ""
    return prefix + body + suffix


def _needs_word_boundary(character: str) -> bool:
    """East Asian scripts and emoji, which are wide, are written without spaces around words."""
    return unicodedata.east_asian_width(character) != "W"
