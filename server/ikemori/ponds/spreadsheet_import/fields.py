"""The fields that a column can hold, and the error for a cell that cannot be read."""

import re
import unicodedata
from typing import Literal, get_args

from ikemori.ponds.water_rules import WaterParameter

ImportField = Literal["takenAt", "time", WaterParameter, "note"]
VALUE_FIELDS: tuple[WaterParameter, ...] = get_args(WaterParameter)

Unit = Literal[
    "celsius", "fahrenheit", "mgL", "mgLAsNitrogen", "ppb", "dh", "ppm", "fh", "mmolL", "meqL"
]
DateOrder = Literal["dayFirst", "monthFirst", "yearFirst"]
RowErrorCode = Literal[
    "missingDate",
    "invalidDate",
    "invalidTime",
    "ambiguousDate",
    "missingYear",
    "futureDate",
    "invalidNumber",
    "ambiguousUnit",
    "outOfRange",
    "noValues",
    "noteTooLong",
    "tooManyCells",
]


class CellError(Exception):
    def __init__(self, code: RowErrorCode, field: ImportField | None, value: str, reason: str):
        super().__init__(f"{field or 'row'} {reason}, got {value!r:.60}")
        self.code = code
        self.field = field
        self.value = value


def normalize_text(text: str) -> str:
    """Return `text` trimmed and in lower case, with full-width forms and signs such as ℃ mapped."""
    # NFKC would turn the ordinal indicator, often typed for a degree sign, into the letter o.
    return unicodedata.normalize("NFKC", text.replace("º", "°")).replace("−", "-").lower().strip()


def compile_word_pattern(pattern: str) -> re.Pattern[str]:
    """Match `pattern` in normalized text, except as part of a longer word in Latin script."""
    letter = "[a-zß-öø-ÿ]"
    return re.compile(rf"(?<!{letter})(?:{pattern})(?!{letter})")
