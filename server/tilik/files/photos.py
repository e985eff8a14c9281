"""Turns an uploaded image into an upright JPEG without metadata, and a thumbnail."""

import subprocess
import sys
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import Image, UnidentifiedImageError

from tilik.body_limit import MEGABYTE
from tilik.errors import InvalidFieldError
from tilik.files import photo_reduction
from tilik.files.photo_reduction import (
    DECODER_ERROR_EXIT_CODE,
    DECODER_ERRORS,
    PHOTO_FORMATS,
    STORED_SIDE_PIXELS,
    reduce_photo,
)
from tilik.files.processed import ProcessedFile

MAX_PHOTO_BYTES = 2 * MEGABYTE
MAX_MEGAPIXELS = 40
THUMBNAIL_SIDE_PIXELS = 640
JPEG_QUALITIES = (85, 70, 50, 30)
# The app reduces a photo to less than this before it uploads it.
MAX_IN_PROCESS_PIXELS = STORED_SIDE_PIXELS**2
SUBPROCESS_TIMEOUT_SECONDS = 60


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
            if original.width * original.height <= MAX_IN_PROCESS_PIXELS:
                return reduce_photo(original)
    except UnidentifiedImageError:
        message = "file is not a JPEG, PNG or WebP image"
        raise InvalidFieldError("file", "unsupported_photo", message) from None
    except Image.DecompressionBombError:
        raise _create_pixel_error() from None
    except DECODER_ERRORS as error:
        raise _create_damaged_error(str(error)) from None
    return _reduce_in_subprocess(source)


def _reduce_in_subprocess(source: BinaryIO) -> Image.Image:
    """Decoding 40 megapixels takes up to 500 MB. If that exhausts memory, the worker survives."""
    source.seek(0)
    result = subprocess.run(
        [sys.executable, "-P", photo_reduction.__file__],
        input=source.read(),
        capture_output=True,
        timeout=SUBPROCESS_TIMEOUT_SECONDS,
        check=False,
    )
    if result.returncode == DECODER_ERROR_EXIT_CODE:
        raise _create_damaged_error(result.stderr.decode().rpartition("\n")[2])
    result.check_returncode()
    return Image.open(BytesIO(result.stdout), formats=["PPM"])


def _create_damaged_error(cause: str) -> InvalidFieldError:
    message = f"file is a truncated or corrupt image: {cause}"
    return InvalidFieldError("file", "damaged_photo", message)


def _encode_jpeg(image: Image.Image) -> bytes:
    for quality in JPEG_QUALITIES:
        buffer = BytesIO()
        image.save(buffer, "JPEG", quality=quality)
        if buffer.tell() <= MAX_PHOTO_BYTES:
            break
    return buffer.getvalue()
