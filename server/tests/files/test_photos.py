from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, PngImagePlugin

from tests.support.files import (
    DEVICE_NAME,
    create_noisy_photo,
    create_photo,
    create_test_image,
    create_video,
    encode_image,
)
from tilik.errors import InvalidFieldError
from tilik.files.photos import process_photo

# EXIF orientation -> how a camera stores an upright scene under it
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


@pytest.fixture(scope="module")
def process_content(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("photos")
    return lambda content: process_photo(BytesIO(content), output_directory)


def read_image(path):
    return Image.open(BytesIO(path.read_bytes()))


def get_error(process_content, content):
    with pytest.raises(InvalidFieldError) as raised:
        process_content(content)
    return raised.value.errors[0]


@pytest.mark.parametrize(("orientation", "transposition"), STORED_TRANSPOSITIONS.items())
def test_photo_and_thumbnail_are_upright(process_content, orientation, transposition):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    photo = process_content(encode_image(create_test_image().transpose(transposition), exif=exif))

    for image in map(read_image, (photo.path, photo.thumbnail_path)):
        assert image.size == (120, 80)
        assert image.getpixel((10, 10)) == pytest.approx((255, 0, 0), abs=5)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_output_is_a_jpeg_without_metadata(process_content, image_format):
    photo = process_content(create_photo(image_format=image_format))

    for path in (photo.path, photo.thumbnail_path):
        assert read_image(path).format == "JPEG"
        assert b"Exif" not in path.read_bytes()
        assert DEVICE_NAME.encode() not in path.read_bytes()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_large_photo_is_scaled_down(process_content, image_format):
    photo = process_content(create_photo((5000, 1250), image_format))

    assert (photo.width, photo.height) == (2048, 512)
    assert read_image(photo.path).getpixel((2047, 511)) == pytest.approx((0, 0, 255), abs=5)
    assert read_image(photo.thumbnail_path).size == (640, 160)


def test_large_photo_is_not_decoded_in_the_worker_process(process_content, monkeypatch):
    content = create_photo((4000, 3000), "PNG")
    monkeypatch.setattr(PngImagePlugin.PngImageFile, "load", lambda _: pytest.fail("decoded"))

    assert process_content(content).width == 2048


def test_large_photo_is_upright(process_content):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = process_content(encode_image(create_test_image((4000, 3000)), exif=exif))

    assert (photo.width, photo.height) == (1500, 2000)


def test_truncated_large_photo_is_damaged(process_content):
    content = create_photo((4000, 3000), "PNG")

    assert get_error(process_content, content[: len(content) // 2]).code == "damaged_photo"


def test_output_of_a_noisy_photo_stays_within_2_mb(process_content):
    photo = process_content(create_noisy_photo((2048, 2048)))

    assert photo.path.stat().st_size <= 2_097_152


def test_transparency_becomes_white(process_content):
    photo = process_content(encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert read_image(photo.path).getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"plain text", create_video(), encode_image(create_test_image(), "GIF")],
    ids=["empty", "text", "video", "gif"],
)
def test_other_content_is_unsupported(process_content, content):
    assert get_error(process_content, content).code == "unsupported_photo"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_truncated_photo_is_damaged(process_content, image_format):
    content = encode_image(create_test_image((800, 600)), image_format)

    assert get_error(process_content, content[: len(content) // 2]).code == "damaged_photo"


@pytest.mark.parametrize("size", [(8000, 5001), (14_000, 14_000)])
def test_more_than_40_megapixels_is_refused(process_content, size):
    error = get_error(process_content, encode_image(Image.new("1", size), "PNG", compress_level=1))

    assert (error.code, error.limit) == ("too_many_pixels", 40)


@pytest.mark.filterwarnings("ignore::UserWarning")
@given(
    image_format=st.sampled_from(["JPEG", "PNG", "WEBP"]),
    changed_bytes=st.dictionaries(st.integers(0, 400), st.integers(0, 255), max_size=6),
)
def test_corrupt_photo_raises_nothing_but_a_field_error(
    process_content, image_format, changed_bytes
):
    content = bytearray(create_photo(image_format=image_format))
    for index, value in changed_bytes.items():
        content[index % len(content)] = value

    with suppress(InvalidFieldError):
        assert read_image(process_content(content).path).format == "JPEG"
