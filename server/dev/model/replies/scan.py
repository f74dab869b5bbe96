"""Guesses a variety from the colours in the middle of the photo."""

from collections import Counter
from io import BytesIO
from typing import Any

from PIL import Image

from dev.model.canned_answers import load_answers
from ikemori.integrations.prompts import ChatPrompt

SAMPLE_SIZE = 48
MIN_COLOR_FRACTION = 0.02


def build_reply(prompt: ChatPrompt) -> dict[str, Any]:
    variety = _guess_variety(prompt.jpeg_images[0])
    if variety is None:
        return {"fish": None}
    answers = load_answers(prompt.language)["scan"]
    return {
        "fish": {
            "species": answers["species"],
            "isKoi": True,
            "variety": variety,
            "traits": [],
            "lengthCm": 42,
            "confidence": 0.87,
            "reasoning": answers[variety],
        }
    }


def _guess_variety(jpeg_image: bytes) -> str | None:
    image = Image.open(BytesIO(jpeg_image))
    middle = (image.width // 6, image.height // 6, image.width * 5 // 6, image.height * 5 // 6)
    channels = image.resize((SAMPLE_SIZE, SAMPLE_SIZE), box=middle).convert("HSV").split()
    counts = Counter(map(_name_color, *(channel.tobytes() for channel in channels)))
    color = max(("red", "yellow"), key=lambda name: counts[name])
    if counts[color] < MIN_COLOR_FRACTION * SAMPLE_SIZE**2:
        return None
    return "kohaku" if color == "red" else "yamabukiOgon"


def _name_color(hue: int, saturation: int, value: int) -> str | None:
    if saturation < 110 or value < 140:
        return None
    if hue < 20 or hue > 240:
        return "red"
    return "yellow" if hue < 48 else None
