"""The join code's format (rule 1.4)."""

import re
import unicodedata

# Leaves out 0, O, 1, I and L, and one of each of the pairs 2/Z, 5/S, 8/B and U/V.
JOIN_CODE_ALPHABET = "23456789ACDEFGHJKMNPQRTVWXY"
JOIN_CODE_LENGTH = 6

CODE = f"[{JOIN_CODE_ALPHABET}]{{{JOIN_CODE_LENGTH}}}"
# In order of confidence: a link, a labelled code, and a word in capitals.
MESSAGE_PATTERNS = (
    re.compile(rf"join/+({CODE})\b", re.IGNORECASE | re.ASCII),
    re.compile(rf"\bcode(?: is)?\W+({CODE})\b", re.IGNORECASE | re.ASCII),
    re.compile(rf"\b({CODE})\b", re.ASCII),
)


def parse_join_code(text: str) -> str | None:
    """Return the code in typed input, a pasted link or a pasted invite message."""
    text = unicodedata.normalize("NFKC", text)
    typed = re.sub(r"[\W_]", "", text).upper()
    if re.fullmatch(CODE, typed):
        return typed
    matches = (pattern.search(text) for pattern in MESSAGE_PATTERNS)
    return next((match[1].upper() for match in matches if match), None)
