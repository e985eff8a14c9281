"""HLS test cameras: a live one that is drawn on request, a stalled one and a dead one."""

import time
from datetime import UTC, datetime
from functools import cache, lru_cache

from fastapi import APIRouter, Response
from PIL import Image, ImageDraw, ImageFont

from dev.illustrations.props import add_truck
from dev.illustrations.renderer import Camera, Scene, draw_boxes, render_scene
from dev.illustrations.sites import build_site
from dev.illustrations.video import FRAME_RATE, encode_video

router = APIRouter(prefix="/stand-ins/camera")

LIVE_STREAM_PATH = f"{router.prefix}/live/index.m3u8"
# No route answers it.
DEAD_STREAM_PATH = f"{router.prefix}/dead/index.m3u8"

SEGMENT_SECONDS = 1
PLAYLIST_SEGMENT_COUNT = 6
FRAME_SIZE = (640, 360)
CAMERA_POSITION = (-20, -36, 13)
# The real clock, since a player measures a live stream against it.
START_TIME = time.time() - PLAYLIST_SEGMENT_COUNT * SEGMENT_SECONDS


@router.get("/live/index.m3u8")
def get_live_playlist() -> Response:
    finished_count = int((time.time() - START_TIME) / SEGMENT_SECONDS)
    return _create_playlist(finished_count - PLAYLIST_SEGMENT_COUNT)


@router.get("/stalled/index.m3u8")
def get_stalled_playlist() -> Response:
    """A camera whose encoder has hung: its playlist never advances."""
    return _create_playlist(0)


@router.get("/segments/{segment_index}.ts")
def get_segment(segment_index: int) -> Response:
    return Response(_encode_segment(segment_index), media_type="video/mp2t")


def _create_playlist(first_index: int) -> Response:
    lines = [
        "#EXTM3U",
        "#EXT-X-VERSION:3",
        f"#EXT-X-TARGETDURATION:{SEGMENT_SECONDS}",
        f"#EXT-X-MEDIA-SEQUENCE:{first_index}",
    ]
    for index in range(first_index, first_index + PLAYLIST_SEGMENT_COUNT):
        lines += [f"#EXTINF:{SEGMENT_SECONDS:.3f},", f"../segments/{index}.ts"]
    headers = {"Cache-Control": "no-store"}
    return Response("\n".join(lines) + "\n", 200, headers, "application/vnd.apple.mpegurl")


@lru_cache(maxsize=2 * PLAYLIST_SEGMENT_COUNT)
def _encode_segment(segment_index: int) -> bytes:
    frame_count = SEGMENT_SECONDS * FRAME_RATE
    first_index = segment_index * frame_count
    frames = [_draw_frame((first_index + index) / FRAME_RATE) for index in range(frame_count)]
    return encode_video(frames, "mpegts", first_index)


@cache
def _draw_background() -> Image.Image:
    return render_scene(build_site("building", 1), CAMERA_POSITION, FRAME_SIZE)


def _draw_frame(elapsed_seconds: float) -> Image.Image:
    frame = _draw_background().copy()
    draw = ImageDraw.Draw(frame)
    traffic = Scene()
    add_truck(traffic, elapsed_seconds * 5 % 55 - 32, -16.4, "#3D7FC4")
    draw_boxes(draw, Camera(CAMERA_POSITION, FRAME_SIZE), traffic.boxes)
    clock_text = f"{datetime.fromtimestamp(START_TIME + elapsed_seconds, UTC).astimezone():%F %T}"
    font = ImageFont.load_default(18)
    draw.text(
        (626, 14), clock_text, "white", font, anchor="ra", stroke_width=2, stroke_fill="black"
    )
    return frame
