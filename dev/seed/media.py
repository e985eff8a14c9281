"""Drawn site photos and clips. Projects of one category and stage share the same drawings."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from io import BytesIO
from typing import NamedTuple

from PIL import Image

from dev.illustrations.renderer import Point, render_scene
from dev.illustrations.sites import build_site, get_stage
from dev.illustrations.video import FRAME_RATE, encode_video
from dev.seed.context import SeedContext
from tilik.files.service import get_project_directory, get_thumbnail_key
from tilik.media.models import Media, MediaKind, MediaSource
from tilik.media.service import refresh_cover
from tilik.projects.models import ProgressUpdate, Project

PHOTO_SIZE = (800, 600)
CLIP_SIZE = (640, 360)
CLIP_SECONDS = 3
# Clips take longest to make, so only this stage has them.
CLIP_STAGE = 1


class View(NamedTuple):
    source: MediaSource
    position: Point
    caption: str


GROUND_VIEW = View(MediaSource.GROUND, (-17, -24, 6), "Tampak dari sisi barat.")
DRONE_VIEW = View(MediaSource.DRONE, (-17, -26, 24), "Tampak udara lokasi pekerjaan.")
PHOTO_VIEWS = (
    GROUND_VIEW,
    DRONE_VIEW,
    View(MediaSource.GROUND, (19, -23, 8), "Tampak dari sisi timur."),
)


@dataclass(frozen=True)
class Drawing:
    kind: MediaKind
    view: View
    size: tuple[int, int]
    content: bytes
    thumbnail: bytes


def seed_media(context: SeedContext) -> None:
    for project_index, project in enumerate(context.projects):
        updates = sorted(project.updates, key=lambda update: update.sort_key)
        last_update_by_stage = {get_stage(float(update.actual_pct)): update for update in updates}
        # The last photo becomes the cover, so neighbouring projects end on different views.
        shift = project_index % len(PHOTO_VIEWS)
        views = PHOTO_VIEWS[shift:] + PHOTO_VIEWS[:shift]
        for stage, update in last_update_by_stage.items():
            drawings = [_draw_photo(project.category, stage, view) for view in views]
            if stage == CLIP_STAGE:
                drawings += [
                    _draw_clip(project.category, view) for view in (GROUND_VIEW, DRONE_VIEW)
                ]
            for index, drawing in enumerate(drawings):
                _add_media(context, project, update, drawing, timedelta(seconds=index))
        refresh_cover(context.transaction, project)


def _add_media(
    context: SeedContext,
    project: Project,
    update: ProgressUpdate,
    drawing: Drawing,
    delay: timedelta,
) -> None:
    is_video = drawing.kind == MediaKind.VIDEO
    file_name = context.random.randbytes(6).hex() + (".mp4" if is_video else ".jpg")
    key = f"{get_project_directory(project.id)}/{file_name}"
    # Written directly: the upload path would re-encode and flush each of several hundred files.
    storage = context.services.file_storage
    storage.get_path(key).parent.mkdir(parents=True, exist_ok=True)
    storage.get_path(key).write_bytes(drawing.content)
    storage.get_path(get_thumbnail_key(key)).write_bytes(drawing.thumbnail)
    context.session.add(
        Media(
            project_id=project.id,
            update_id=update.id,
            uploader_id=update.author_id,
            kind=drawing.kind,
            source=drawing.view.source,
            file_key=key,
            caption=f"{update.note} {drawing.view.caption}",
            width=drawing.size[0],
            height=drawing.size[1],
            duration_seconds=CLIP_SECONDS if is_video else None,
            taken_at=update.recorded_at + delay,
            created_at=update.created_at,
        )
    )


@cache
def _draw_photo(category: str, stage: int, view: View) -> Drawing:
    content = _encode_jpeg(render_scene(build_site(category, stage), view.position, PHOTO_SIZE))
    # It is small enough to be its own thumbnail.
    return Drawing(MediaKind.PHOTO, view, PHOTO_SIZE, content, thumbnail=content)


@cache
def _draw_clip(category: str, view: View) -> Drawing:
    """A pan across the photo of the same view."""
    photo = Image.open(BytesIO(_draw_photo(category, CLIP_STAGE, view).content))
    width, height = CLIP_SIZE
    frames = [
        photo.crop((4 * index, 90 + index, 4 * index + width, 90 + index + height))
        for index in range(CLIP_SECONDS * FRAME_RATE)
    ]
    content = encode_video(frames, "mp4")
    return Drawing(MediaKind.VIDEO, view, CLIP_SIZE, content, _encode_jpeg(frames[0]))


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=85)
    return buffer.getvalue()
