"""Draws a scene of boxes in perspective. Lengths are metres, and z points up."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from itertools import product
from typing import NamedTuple

from PIL import Image, ImageColor, ImageDraw

Point = tuple[float, float, float]
Pixel = tuple[float, float]

SUPERSAMPLING = 2
NEAR_DISTANCE = 0.5
GRASS = "#8FB86B"
SKY_COLORS = ("#6FB1E4", "#E6F1F2")
HILLS = (("#B3CCD6", 0.1, 1.1), ("#93B7A8", 0.05, 2.3))
# (axis, side) -> brightness of that face of a box
FACE_BRIGHTNESS = {(2, 1): 1.04, (2, 0): 0.5, (0, 0): 0.74, (0, 1): 0.7, (1, 0): 0.89, (1, 1): 0.8}


class Box(NamedTuple):
    low: Point
    high: Point
    color: str


@dataclass
class Scene:
    # Flat rectangles, painted on the ground in order.
    patches: list[Box] = field(default_factory=list)
    boxes: list[Box] = field(default_factory=list)

    def add_patch(self, x: float, y: float, length: float, width: float, color: str) -> None:
        self.patches.append(Box((x, y, 0), (x + length, y + width, 0), color))

    def add_box(self, corner: Point, size: Point, color: str) -> None:
        x, y, z = corner
        self.boxes.append(Box(corner, (x + size[0], y + size[1], z + size[2]), color))


class Camera:
    """Looks from `position` at the middle of the site."""

    def __init__(self, position: Point, size: tuple[int, int], target_height: float = 2) -> None:
        self.position, self.size = position, size
        self.focal_length = size[0] * 1.15
        heading = math.atan2(-position[1], -position[0])
        pitch = math.atan2(position[2] - target_height, math.hypot(position[0], position[1]))
        cos_heading, sin_heading = math.cos(heading), math.sin(heading)
        cos_pitch, sin_pitch = math.cos(pitch), math.sin(pitch)
        self._axes = (
            (sin_heading, -cos_heading, 0),
            (cos_heading * sin_pitch, sin_heading * sin_pitch, cos_pitch),
            (cos_heading * cos_pitch, sin_heading * cos_pitch, -sin_pitch),
        )
        self.horizon_y = size[1] / 2 - self.focal_length * math.tan(pitch)

    def project_polygon(self, points: Sequence[Point]) -> list[Pixel]:
        """Return the pixels of the part of the polygon that is in front of the camera."""
        corners = [self._convert_to_view(point) for point in points]
        visible = []
        for start, end in zip(corners, corners[1:] + corners[:1], strict=True):
            if start[2] >= NEAR_DISTANCE:
                visible.append(start)
            if (start[2] >= NEAR_DISTANCE) != (end[2] >= NEAR_DISTANCE):
                share = (NEAR_DISTANCE - start[2]) / (end[2] - start[2])
                visible.append([a + (b - a) * share for a, b in zip(start, end, strict=True)])
        center_x, center_y = self.size[0] / 2, self.size[1] / 2
        return [
            (center_x + self.focal_length * x / depth, center_y - self.focal_length * y / depth)
            for x, y, depth in visible
        ]

    def _convert_to_view(self, point: Point) -> list[float]:
        origin = self.position
        x, y, z = point[0] - origin[0], point[1] - origin[1], point[2] - origin[2]
        return [a * x + b * y + c * z for a, b, c in self._axes]


def render_scene(scene: Scene, position: Point, size: tuple[int, int]) -> Image.Image:
    camera = Camera(position, (size[0] * SUPERSAMPLING, size[1] * SUPERSAMPLING))
    image = Image.new("RGB", camera.size, GRASS)
    draw = ImageDraw.Draw(image)
    for patch in scene.patches:
        _fill(draw, camera.project_polygon(_get_face(patch, 2, 0)), patch.color)
    _draw_shadows(image, camera, scene.boxes)
    _draw_sky(draw, camera)
    draw_boxes(draw, camera, scene.boxes)
    return image.reduce(SUPERSAMPLING)


def draw_boxes(draw: ImageDraw.ImageDraw, camera: Camera, boxes: list[Box]) -> None:
    """Paint each box after the boxes that it hides. Boxes must not intersect."""
    faces = {box: list(_project_faces(camera, box)) for box in boxes}
    bounds = {box: _get_bounds(faces[box]) for box in boxes if faces[box]}
    width, height = camera.size
    pending = {box: area for box, area in bounds.items() if _overlaps(area, (0, 0, width, height))}

    def paint(box: Box) -> None:
        area = pending.pop(box)
        for other in [item for item, item_area in pending.items() if _overlaps(area, item_area)]:
            if other in pending and _is_behind(other, box, camera.position):
                paint(other)
        for pixels, brightness in faces[box]:
            red, green, blue = (round(part * brightness) for part in ImageColor.getrgb(box.color))
            draw.polygon(pixels, (red, green, blue))

    while pending:
        paint(next(iter(pending)))


def _get_face(box: Box, axis: int, side: int) -> list[Point]:
    corners = [(x, y, z) for x, y, z in product(*zip(box.low, box.high, strict=True))]
    face = [corner for index, corner in enumerate(corners) if (index >> (2 - axis)) & 1 == side]
    return [face[0], face[1], face[3], face[2]]


def _project_faces(camera: Camera, box: Box) -> Iterator[tuple[list[Pixel], float]]:
    for axis, position in enumerate(camera.position):
        if not box.low[axis] <= position <= box.high[axis]:
            side = int(position > box.high[axis])
            if pixels := camera.project_polygon(_get_face(box, axis, side)):
                yield pixels, FACE_BRIGHTNESS[axis, side]


def _get_bounds(faces: list[tuple[list[Pixel], float]]) -> tuple[float, ...]:
    xs, ys = zip(*(pixel for pixels, _ in faces for pixel in pixels), strict=True)
    return min(xs), min(ys), max(xs), max(ys)


def _overlaps(a: tuple[float, ...], b: tuple[float, ...]) -> bool:
    return a[0] < b[2] and b[0] < a[2] and a[1] < b[3] and b[1] < a[3]


def _is_behind(box: Box, other: Box, viewpoint: Point) -> bool:
    """True when every plane that separates the two has `other` on the viewpoint's side."""
    answers = []
    for axis in range(3):
        if box.high[axis] <= other.low[axis] + 0.001:
            answers.append(viewpoint[axis] > box.high[axis])
        elif other.high[axis] <= box.low[axis] + 0.001:
            answers.append(viewpoint[axis] < box.low[axis])
    return bool(answers) and all(answers)


def _draw_shadows(image: Image.Image, camera: Camera, boxes: list[Box]) -> None:
    mask = Image.new("L", image.size)
    draw = ImageDraw.Draw(mask)
    for box in boxes:
        left, front = box.low[0] + box.low[2] * 0.45, box.low[1] + box.low[2] * 0.2
        right, back = left + box.high[0] - box.low[0], front + box.high[1] - box.low[1]
        dx, dy = (box.high[2] - box.low[2]) * 0.45, (box.high[2] - box.low[2]) * 0.2
        outline = [(left, front), (right, front), (right + dx, front + dy)]
        outline += [(right + dx, back + dy), (left + dx, back + dy), (left, back)]
        _fill(draw, camera.project_polygon([(x, y, 0) for x, y in outline]), 55)
    image.paste("#1E2A38", mask=mask)


def _draw_sky(draw: ImageDraw.ImageDraw, camera: Camera) -> None:
    width, height = camera.size
    horizon_y = round(camera.horizon_y)
    top, bottom = map(ImageColor.getrgb, SKY_COLORS)
    for y in range(horizon_y):
        color = tuple(round(a + (b - a) * y / horizon_y) for a, b in zip(top, bottom, strict=True))
        draw.line((0, y, width, y), color)
    for color_name, peak, frequency in HILLS:
        ridge = []
        for x in range(0, width + 16, 16):
            angle = x / width * math.tau * frequency + camera.position[0]
            rise = 0.55 + 0.33 * math.sin(angle) + 0.12 * math.sin(angle * 2.7)
            ridge.append((x, horizon_y - height * peak * rise))
        draw.polygon([(0, horizon_y), *ridge, (width, horizon_y)], color_name)


def _fill(draw: ImageDraw.ImageDraw, pixels: list[Pixel], color: str | int) -> None:
    if pixels:
        draw.polygon(pixels, color)
