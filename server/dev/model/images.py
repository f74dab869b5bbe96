"""The images that the fake model returns."""

import math
from io import BytesIO
from random import Random

from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageOps

from ikemori.reference_data import load_table

IMAGE_SIZE = 1024
FISH_SIZE = (400, 800)
FRY_POSITIONS = [(230, 250), (560, 200), (830, 330), (420, 530), (170, 720), (730, 690), (470, 850)]
COLOR_VALUES = {
    "white": "#f8f5ee",
    "red": "#dc3c20",
    "black": "#1b1d24",
    "yellow": "#edc13c",
    "orange": "#ef8426",
    "blue": "#7d9bb5",
    "purple": "#6b2f47",
    "grey": "#9aa3a8",
    "brown": "#96683c",
    "green": "#93a551",
}
# The half-width of the body, in pixels, at equal steps from the nose to the tail.
BODY_HALF_WIDTHS = [0, 44, 60, 70, 77, 81, 82, 80, 76, 70, 62, 53, 44, 35, 27, 20, 15]


def draw_koi_fry(instructions: str) -> bytes:
    """Draw young koi of the varieties that `instructions` names."""
    palettes = [row["colours"] for row in load_table("varieties") if row["name"] in instructions]
    palettes = [palette for palette in palettes if palette] or [["white", "red"]]
    random = Random(instructions)
    image = _draw_backdrop()
    for index, (center_x, center_y) in enumerate(FRY_POSITIONS):
        fish = _draw_fish(palettes[index % len(palettes)], random)
        fish = fish.rotate(random.uniform(-65, -15), Image.Resampling.BICUBIC, expand=True)
        fish = fish.reduce(2)
        left, top = center_x - fish.width // 2, center_y - fish.height // 2
        shadow = fish.getchannel("A").filter(ImageFilter.GaussianBlur(10)).point(lambda a: a // 2)
        image.paste("#04142b", (left + 12, top + 18), shadow)
        image.paste(fish, (left, top), fish)
    return _encode_jpeg(image)


def draw_on_backdrop(jpeg_image: bytes) -> bytes:
    """Fade the edges of the photo into a studio backdrop."""
    photo = ImageOps.contain(Image.open(BytesIO(jpeg_image)), (IMAGE_SIZE, IMAGE_SIZE))
    mask = Image.new("L", photo.size)
    margin = min(photo.size) // 14
    bounds = (margin, margin, photo.width - margin, photo.height - margin)
    ImageDraw.Draw(mask).rounded_rectangle(bounds, radius=margin * 4, fill=255)
    image = _draw_backdrop()
    offset = ((IMAGE_SIZE - photo.width) // 2, (IMAGE_SIZE - photo.height) // 2)
    image.paste(photo, offset, mask.filter(ImageFilter.GaussianBlur(margin / 2)))
    return _encode_jpeg(image)


def _draw_backdrop() -> Image.Image:
    gradient = Image.radial_gradient("L").resize((IMAGE_SIZE, IMAGE_SIZE))
    return ImageOps.colorize(gradient, black="#1f6fb5", white="#08203f")


def _draw_fish(color_names: list[str], random: Random) -> Image.Image:
    fish = Image.new("RGBA", FISH_SIZE)
    draw = ImageDraw.Draw(fish)
    bend = random.uniform(-45, 45)
    spine = [
        (200 + bend * math.sin(index / 16 * 2) * index / 16, 40 + 580 * (index / 16) ** 1.2)
        for index in range(len(BODY_HALF_WIDTHS))
    ]
    tail_x, tail_y = spine[-1]
    for side in (-1, 1):
        pectoral_fin = [(60, 170), (130, 195), (168, 245), (150, 285), (110, 280), (70, 235)]
        draw.polygon([(200 + side * x, y) for x, y in pectoral_fin], fill="#f8f5eeb0")
        tail_fin = [(0, -20), (16, -10), (58, 55), (82, 140), (40, 122), (0, 85)]
        draw.polygon([(tail_x + side * x, tail_y + y) for x, y in tail_fin], fill="#f8f5eeb0")

    body_mask = Image.new("L", FISH_SIZE)
    right_side = [(x + width, y) for (x, y), width in zip(spine, BODY_HALF_WIDTHS, strict=True)]
    left_side = [(x - width, y) for (x, y), width in zip(spine, BODY_HALF_WIDTHS, strict=True)]
    ImageDraw.Draw(body_mask).polygon([*right_side, *reversed(left_side)], fill=255)
    body_mask = _round_corners(body_mask)
    shading = ImageOps.colorize(body_mask.filter(ImageFilter.GaussianBlur(20)), "#555", "#fff")
    fish.paste(ImageChops.multiply(_draw_skin(color_names, random), shading), mask=body_mask)
    for side in (-1, 1):
        draw.circle((200 + side * 50, 100), 7, fill=COLOR_VALUES["black"])
    return fish


def _draw_skin(color_names: list[str], random: Random) -> Image.Image:
    skin = Image.new("RGB", FISH_SIZE, COLOR_VALUES[color_names[0]])
    for color_name in color_names[1:]:
        mask = Image.new("L", FISH_SIZE)
        max_radius = 26 if color_name == "black" else 58
        for _ in range(9):
            center = (random.uniform(135, 265), random.uniform(110, 560))
            ImageDraw.Draw(mask).circle(center, random.uniform(0.5, 1) * max_radius, fill=255)
        skin.paste(COLOR_VALUES[color_name], mask=_round_corners(mask))
    return skin


def _round_corners(mask: Image.Image) -> Image.Image:
    return mask.filter(ImageFilter.GaussianBlur(8)).point(lambda value: 255 * (value > 127))


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=90)
    return output.getvalue()
