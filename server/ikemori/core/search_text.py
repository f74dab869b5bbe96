import unicodedata

# Letters that Unicode does not decompose into a base letter and an accent.
LETTER_FOLDING = str.maketrans({"ø": "o", "æ": "ae", "œ": "oe", "đ": "d", "ł": "l", "ı": "i"})


def fold_text(text: str) -> str:
    """Remove case, width and accents from `text`."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(LETTER_FOLDING)
    return "".join(character for character in decomposed if not unicodedata.combining(character))
