import unicodedata

# Letters that Unicode does not decompose into a base letter and an accent.
LETTER_FOLDING = str.maketrans({"ø": "o", "æ": "ae", "œ": "oe", "đ": "d", "ł": "l", "ı": "i"})
ACCENT_REMOVAL = dict.fromkeys(code for code in range(0x10000) if unicodedata.combining(chr(code)))
CHARACTER_FOLDING = LETTER_FOLDING | ACCENT_REMOVAL


def fold_text(text: str) -> str:
    """Remove case, width and accents from `text`."""
    return unicodedata.normalize("NFKD", text).casefold().translate(CHARACTER_FOLDING)
