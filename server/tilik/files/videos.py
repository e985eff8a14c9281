"""Checks an uploaded video and rewrites it as a streamable MP4 without metadata."""

import errno
from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer
from av.video import VideoStream
from PIL import Image

from tilik.body_limit import MEGABYTE
from tilik.errors import InvalidFieldError
from tilik.files.photos import THUMBNAIL_SIDE_PIXELS, check_pixel_count, write_thumbnail
from tilik.files.processed import ProcessedFile

MAX_VIDEO_BYTES = 100 * MEGABYTE
MAX_VIDEO_SECONDS = 60
# A recording that a camera stops at 60 s runs a few frames longer.
DURATION_TOLERANCE_SECONDS = 0.5
VIDEO_CODECS = {"h264", "hevc", "vp9", "av1", "mpeg4"}
AUDIO_CODECS = {"aac", "mp3", "opus"}
FIRST_BOX_TYPES = {b"ftyp", b"moov", b"mdat", b"wide"}


def process_video(source: BinaryIO, output_directory: Path) -> ProcessedFile:
    if source.read(8)[4:] not in FIRST_BOX_TYPES:
        raise _create_unsupported_error("file is not an MP4 or MOV video")
    source.seek(0)
    path = output_directory / "video.mp4"
    try:
        # A probed format could be a playlist, which makes FFmpeg read other files.
        with av.open(source, "r", format="mov") as container:
            duration_seconds = _remux_video(container, path)
        poster, width, height = _decode_poster(path)
    except av.FFmpegError as error:
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise OSError(error.errno, error.strerror) from error
        raise _create_damaged_error(str(error.strerror)) from None
    thumbnail_path = write_thumbnail(poster, output_directory)
    return ProcessedFile(path, thumbnail_path, width, height, duration_seconds)


def _remux_video(container: InputContainer, path: Path) -> float:
    """Copy the picture and sound, but no tag or telemetry track. Return the duration."""
    video = _select_video_stream(container)
    audio_streams = [
        stream for stream in container.streams.audio if _get_codec_name(stream) in AUDIO_CODECS
    ]
    input_streams: list[av.VideoStream | av.AudioStream] = [video, *audio_streams[:1]]
    declared_seconds = float((video.duration or 0) * (video.time_base or 0))
    _check_duration(declared_seconds)
    for stream in input_streams:
        if any(entry.pos + entry.size > (container.size or 0) for entry in stream.index_entries):
            raise _create_damaged_error("its index points past its end")

    start_pts = end_pts = video.start_time or 0
    with av.open(str(path), "w", format="mp4", options={"movflags": "+faststart"}) as output:
        output_streams = {
            stream.index: output.add_stream_from_template(stream, opaque=True)
            for stream in input_streams
        }
        if _get_codec_name(video) == "hevc":  # Apple's players refuse FFmpeg's default, hev1.
            output_streams[video.index].cctx.codec_tag = "hvc1"
        for packet in container.demux(*input_streams):
            if packet.pts is None:  # The empty packet that ends a stream.
                continue
            if packet.stream_index == video.index and not packet.is_discard:
                end_pts = max(end_pts, packet.pts + (packet.duration or 0))
            packet.stream = output_streams[packet.stream_index]
            output.mux(packet)

    measured_seconds = round(float((end_pts - start_pts) * (video.time_base or 0)), 2)
    _check_duration(measured_seconds)
    if measured_seconds <= max(0, declared_seconds - DURATION_TOLERANCE_SECONDS):
        raise _create_damaged_error(f"it holds {measured_seconds:.1f} of {declared_seconds:.1f} s")
    return measured_seconds


def _select_video_stream(container: InputContainer) -> VideoStream:
    for stream in container.streams.video:
        if _get_codec_name(stream) in VIDEO_CODECS:
            check_pixel_count(stream.cctx.width, stream.cctx.height)
            return stream
    if not any(stream.cctx for stream in container.streams):
        raise _create_damaged_error("no track can be read")
    raise _create_unsupported_error(f"file has no video in: {', '.join(sorted(VIDEO_CODECS))}")


def _get_codec_name(stream: av.VideoStream | av.AudioStream) -> str | None:
    """Return None for a codec that FFmpeg does not know, such as an iPhone's spatial audio."""
    return stream.cctx.codec.canonical_name if stream.cctx else None


def _decode_poster(path: Path) -> tuple[Image.Image, int, int]:
    """Return the first frame, upright and at thumbnail size, and the video's displayed size."""
    with av.open(str(path), format="mov") as container:
        frame = next(container.decode(video=0), None)
        if frame is None:
            raise _create_damaged_error("no frame can be decoded")
        scale = min(1, THUMBNAIL_SIDE_PIXELS / max(frame.width, frame.height))
        poster = frame.to_image(
            width=max(1, round(frame.width * scale)), height=max(1, round(frame.height * scale))
        ).rotate(frame.rotation, expand=True)
        if frame.rotation % 180:
            return poster, frame.height, frame.width
        return poster, frame.width, frame.height


def _check_duration(duration_seconds: float) -> None:
    if duration_seconds > MAX_VIDEO_SECONDS + DURATION_TOLERANCE_SECONDS:
        message = f"file runs {duration_seconds:.1f} s, over the limit of {MAX_VIDEO_SECONDS} s"
        raise InvalidFieldError("file", "video_too_long", message, limit=MAX_VIDEO_SECONDS)


def _create_unsupported_error(message: str) -> InvalidFieldError:
    return InvalidFieldError("file", "unsupported_video", message)


def _create_damaged_error(cause: str) -> InvalidFieldError:
    message = f"file is a truncated or corrupt video: {cause}"
    return InvalidFieldError("file", "damaged_video", message)
