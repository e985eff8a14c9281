"""Turns an uploaded image into an upright JPEG without metadata, and a thumbnail."""

import math
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from tilik.body_limit import MEGABYTE
from tilik.errors import InvalidFieldError
from tilik.files.processed import ProcessedFile

MAX_PHOTO_BYTES = 2 * MEGABYTE
MAX_MEGAPIXELS = 40
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
STORED_SIDE_PIXELS = 2048
MIN_DECODED_SIDE_PIXELS = 1400
THUMBNAIL_SIDE_PIXELS = 640
JPEG_QUALITIES = (85, 70, 50, 30)
STRIP_ROW_COUNT = 128


def process_photo(source: BinaryIO, output_directory: Path) -> ProcessedFile:
    image = _decode_photo(source)
    path = output_directory / "photo.jpg"
    path.write_bytes(_encode_jpeg(image))
    return ProcessedFile(path, write_thumbnail(image, output_directory), *image.size)


def write_thumbnail(image: Image.Image, output_directory: Path) -> Path:
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS))
    path = output_directory / "thumbnail.jpg"
    thumbnail.save(path, "JPEG", quality=75)
    return path


def check_pixel_count(width: int, height: int) -> None:
    if width * height > MAX_MEGAPIXELS * 1_000_000:
        raise _create_pixel_error()


def _create_pixel_error() -> InvalidFieldError:
    message = f"file exceeds the limit of {MAX_MEGAPIXELS} megapixels"
    return InvalidFieldError("file", "too_many_pixels", message, limit=MAX_MEGAPIXELS)


def _decode_photo(source: BinaryIO) -> Image.Image:
    try:
        with Image.open(source, formats=PHOTO_FORMATS) as original:
            check_pixel_count(*original.size)
            image = _copy_reduced_pixels(original)
            orientation = original.getexif().get(ExifTags.Base.Orientation, 1)
    except UnidentifiedImageError:
        message = "file is not a JPEG, PNG or WebP image"
        raise InvalidFieldError("file", "unsupported_photo", message) from None
    except Image.DecompressionBombError:
        raise _create_pixel_error() from None
    except (OSError, SyntaxError, ValueError) as error:  # Pillow's decoders raise all three.
        message = f"file is a truncated or corrupt image: {error}"
        raise InvalidFieldError("file", "damaged_photo", message) from None
    image.thumbnail((STORED_SIDE_PIXELS, STORED_SIDE_PIXELS))
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _copy_reduced_pixels(original: Image.Image) -> Image.Image:
    """Copy the pixels alone onto white, reduced by a whole factor towards the stored size.

    It works in strips because a mode conversion of 40 megapixels allocates another 160 MB.
    """
    # A JPEG decoder can halve the size up to three times, which saves most of the memory.
    scale = MIN_DECODED_SIDE_PIXELS / max(original.size)
    original.draft(None, (math.ceil(original.width * scale), math.ceil(original.height * scale)))
    width, height = original.size
    factor = max(1, max(width, height) // STORED_SIDE_PIXELS)
    image = Image.new("RGB", (math.ceil(width / factor), math.ceil(height / factor)), "white")
    strip_height = STRIP_ROW_COUNT * factor
    for top in range(0, height, strip_height):
        strip = original.crop((0, top, width, min(top + strip_height, height)))
        strip = strip.convert("RGBA").reduce(factor)
        image.paste(strip, (0, top // factor), mask=strip)
    return image


def _encode_jpeg(image: Image.Image) -> bytes:
    for quality in JPEG_QUALITIES:
        buffer = BytesIO()
        image.save(buffer, "JPEG", quality=quality)
        if buffer.tell() <= MAX_PHOTO_BYTES:
            break
    return buffer.getvalue()
