"""The images that the fake model returns, composed from the app's koi artwork."""

from io import BytesIO
from pathlib import Path
from random import Random

from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageOps

from ikemori.koi.varieties import VARIETY_NAMES

ARTWORK_DIRECTORY = Path(__file__).parents[3] / "assets" / "koi"
IMAGE_SIZE = 1024
FRY_POSITIONS = [(215, 230), (520, 190), (830, 290), (430, 520), (170, 690), (760, 640), (480, 840)]
PORTRAIT_LENGTH = 940
FRY_LENGTH = 370
RIPPLE_RADII = [70, 170, 300, 460]


def draw_koi(instructions: str) -> bytes:
    """Draw the varieties that `instructions` names: one adult for a portrait, else a school."""
    positions = {key: instructions.find(name) for key, name in VARIETY_NAMES.items()}
    named_varieties = sorted(
        (key for key in positions if positions[key] >= 0), key=positions.__getitem__
    )
    varieties = named_varieties or ["kohaku"]
    image = _draw_backdrop()
    if "portrait" in instructions:
        # "Tancho Sanke" also contains the name "Tancho".
        variety = max(varieties, key=lambda key: len(VARIETY_NAMES[key]))
        _paste_koi(image, variety, (IMAGE_SIZE // 2, IMAGE_SIZE // 2), PORTRAIT_LENGTH, -10)
    else:
        random = Random(instructions)
        for index, center in enumerate(FRY_POSITIONS):
            variety = varieties[index % len(varieties)]
            _paste_koi(image, variety, center, FRY_LENGTH, random.uniform(-65, -25))
    return _encode_jpeg(image)


def draw_on_backdrop(jpeg_image: bytes) -> bytes:
    """Fade the edges of the photo, without its plain border, into a studio backdrop."""
    photo = ImageOps.fit(Image.open(BytesIO(jpeg_image)), (IMAGE_SIZE, IMAGE_SIZE))
    difference = ImageChops.difference(photo, Image.new("RGB", photo.size, photo.getpixel((0, 0))))
    bounds = difference.point(lambda value: value > 24).getbbox() or (0, 0, *photo.size)
    photo = photo.crop(bounds)
    mask = Image.new("L", photo.size)
    margin = min(photo.size) // 14
    mask_bounds = (margin, margin, photo.width - margin, photo.height - margin)
    ImageDraw.Draw(mask).rounded_rectangle(mask_bounds, radius=margin * 4, fill=255)
    image = _draw_backdrop()
    image.paste(photo, bounds[:2], mask.filter(ImageFilter.BoxBlur(margin)))
    return _encode_jpeg(image)


def _draw_backdrop() -> Image.Image:
    gradient = Image.linear_gradient("L").resize((IMAGE_SIZE, IMAGE_SIZE))
    image = ImageOps.colorize(gradient, black="#1f74b0", white="#0a2c4b")
    for radius in RIPPLE_RADII:
        ImageDraw.Draw(image, "RGBA").circle((580, 150), radius, outline="#ffffff1c", width=2)
    return image


def _paste_koi(
    image: Image.Image, variety: str, center: tuple[int, int], length: int, angle: float
) -> None:
    with Image.open(ARTWORK_DIRECTORY / f"{variety}.webp") as artwork:
        koi = ImageOps.contain(artwork, (length, length))
    koi = koi.rotate(angle, Image.Resampling.BILINEAR, expand=True)
    image.paste(koi, (center[0] - koi.width // 2, center[1] - koi.height // 2), koi)


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=90)
    return output.getvalue()
