"""Decodes a photo into an upright image of the stored size.

As a program, it reads a photo from stdin and writes PPM to stdout. It imports only Pillow, so
that it starts quickly.
"""

import math
import sys

from PIL import ExifTags, Image, ImageOps

PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
STORED_SIDE_PIXELS = 2048
MIN_DECODED_SIDE_PIXELS = 1400
STRIP_ROW_COUNT = 128
# Pillow's decoders raise all three.
DECODER_ERRORS = (OSError, SyntaxError, ValueError)
DECODER_ERROR_EXIT_CODE = 65


def reduce_photo(original: Image.Image) -> Image.Image:
    image = _copy_reduced_pixels(original)
    image.thumbnail((STORED_SIDE_PIXELS, STORED_SIDE_PIXELS))
    orientation = original.getexif().get(ExifTags.Base.Orientation, 1)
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


def main() -> None:
    try:
        image = reduce_photo(Image.open(sys.stdin.buffer, formats=PHOTO_FORMATS))
    except DECODER_ERRORS as error:
        sys.stderr.write(str(error))
        sys.exit(DECODER_ERROR_EXIT_CODE)
    image.save(sys.stdout.buffer, "PPM")


if __name__ == "__main__":
    main()
