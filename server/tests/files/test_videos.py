from contextlib import suppress
from io import BytesIO

import av
import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image

from tests.support.files import DEVICE_NAME, create_photo, create_video
from tilik.errors import InvalidFieldError
from tilik.files.videos import process_video

SHORT_VIDEO = create_video(frame_count=5, has_audio=True)


@pytest.fixture(scope="module")
def process_content(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("videos")
    return lambda content: process_video(BytesIO(content), output_directory)


def get_error(process_content, content):
    with pytest.raises(InvalidFieldError) as raised:
        process_content(content)
    return raised.value.errors[0]


@pytest.mark.parametrize("container", ["mp4", "mov"])
def test_duration_and_size_are_read_from_the_content(process_content, container):
    video = process_content(create_video(frame_count=25, frame_rate=10, container=container))

    assert (video.duration_seconds, video.width, video.height) == (2.5, 128, 96)


@pytest.mark.parametrize("container", ["mp4", "mov"])
def test_location_and_device_tags_are_removed(process_content, container):
    content = create_video(container=container)
    assert "location" in av.open(BytesIO(content)).metadata

    output = process_content(content).path.read_bytes()

    assert "location" not in av.open(BytesIO(output)).metadata
    assert DEVICE_NAME.encode() not in output


def test_every_frame_and_the_sound_are_kept(process_content):
    with av.open(process_content(SHORT_VIDEO).path) as container:
        assert [stream.type for stream in container.streams] == ["video", "audio"]
        assert len(list(container.decode(video=0))) == 5


def test_index_precedes_the_data_so_that_playback_starts_early(process_content):
    output = process_content(SHORT_VIDEO).path.read_bytes()

    assert output.index(b"moov") < output.index(b"mdat")


def test_hevc_is_tagged_for_apple_players(process_content):
    with av.open(process_content(create_video(codec="libx265")).path) as container:
        assert container.streams.video[0].cctx.codec_tag == "hvc1"


def test_portrait_recording_has_an_upright_thumbnail(process_content):
    video = process_content(create_video(rotation=-90))

    with Image.open(video.thumbnail_path) as thumbnail:
        assert thumbnail.size == (video.width, video.height) == (96, 128)
        assert thumbnail.getpixel((85, 10)) == pytest.approx((255, 0, 0), abs=30)


def test_60_seconds_is_accepted(process_content):
    assert process_content(create_video(frame_count=60)).duration_seconds == 60


def test_61_seconds_is_refused(process_content):
    error = get_error(process_content, create_video(frame_count=61))

    assert (error.code, error.limit) == ("video_too_long", 60)


@pytest.mark.parametrize(
    "content",
    [b"", create_photo(), b"#EXTM3U\n#EXTINF:1,\nclip.ts\n", create_video(container="matroska")],
    ids=["empty", "photo", "playlist", "matroska"],
)
def test_other_content_is_unsupported(process_content, content):
    assert get_error(process_content, content).code == "unsupported_video"


def test_video_cut_before_its_index_is_damaged(process_content):
    assert get_error(process_content, SHORT_VIDEO[:600]).code == "damaged_video"


@given(missing_byte_count=st.integers(1, 1000))
def test_video_cut_after_its_index_is_damaged(process_content, missing_byte_count):
    index_first_video = process_content(SHORT_VIDEO).path.read_bytes()

    assert (
        get_error(process_content, index_first_video[:-missing_byte_count]).code == "damaged_video"
    )


@given(
    changed_bytes=st.dictionaries(
        st.integers(0, len(SHORT_VIDEO) - 1), st.integers(0, 255), max_size=8
    )
)
def test_corrupt_video_raises_nothing_but_a_field_error(process_content, changed_bytes):
    content = bytearray(SHORT_VIDEO)
    for index, value in changed_bytes.items():
        content[index] = value

    with suppress(InvalidFieldError):
        assert 0 < process_content(content).duration_seconds <= 60.5
