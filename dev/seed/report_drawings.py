"""Draws a street scene for each report category, in place of a photo."""

from collections.abc import Callable
from random import Random

from PIL import Image, ImageDraw

from tilik.reports.models import ReportCategory

WIDTH, HEIGHT = 640, 480
HORIZON = 190
SUPERSAMPLING_FACTOR = 2
WALL_COLORS = ("#E8DCC4", "#CFE0D0", "#E9C9B0", "#D5DCE6", "#F0E2A8")


class Canvas:
    """Draws in scene coordinates on a larger image, which smooths the edges when reduced."""

    def __init__(self, color: str) -> None:
        self.image = Image.new(
            "RGB", (WIDTH * SUPERSAMPLING_FACTOR, HEIGHT * SUPERSAMPLING_FACTOR), color
        )
        self._draw = ImageDraw.Draw(self.image, "RGBA")

    def draw_polygon(self, color: str, *coordinates: int) -> None:
        self._draw.polygon(self._scale(coordinates), color)

    def draw_box(self, color: str, x: int, y: int, width: int, height: int) -> None:
        self._draw.rectangle(self._scale((x, y, x + width, y + height)), color)

    def draw_ellipse(self, color: str, x: int, y: int, radius_x: int, radius_y: int) -> None:
        box = (x - radius_x, y - radius_y, x + radius_x, y + radius_y)
        self._draw.ellipse(self._scale(box), color)

    def draw_line(self, color: str, width: int, *coordinates: int) -> None:
        self._draw.line(self._scale(coordinates), color, width * SUPERSAMPLING_FACTOR, "curve")

    def _scale(self, coordinates: tuple[int, ...]) -> list[int]:
        return [value * SUPERSAMPLING_FACTOR for value in coordinates]


def draw_report_photo(category: ReportCategory, random: Random) -> Image.Image:
    canvas = Canvas(random.choice(("#B9D7EA", "#C9D6DF", "#D8E4E8")))
    _draw_street(canvas, random)
    PROBLEM_DRAWINGS[category](canvas, random)
    return canvas.image.reduce(SUPERSAMPLING_FACTOR)


def _draw_street(canvas: Canvas, random: Random) -> None:
    for x in range(0, WIDTH + 60, 60):
        canvas.draw_ellipse("#6E9467", x, HORIZON - 30, 55, random.randint(45, 85))
    canvas.draw_box("#8FA36F", 0, HORIZON, WIDTH, HEIGHT)
    for x in (-10, 110, 410, 530):
        top = HORIZON - random.randint(35, 60)
        canvas.draw_box(random.choice(WALL_COLORS), x, top, 105, HORIZON + 20 - top)
        canvas.draw_polygon(
            "#A9533A", x - 10, top, x + 20, top - 32, x + 85, top - 32, x + 115, top
        )
        canvas.draw_box("#5B4636", x + 16, HORIZON - 22, 20, 42)
        canvas.draw_box("#5E7F94", x + 56, HORIZON - 22, 32, 20)
    canvas.draw_polygon("#B5B0A4", 250, HORIZON, 390, HORIZON, 780, HEIGHT, -140, HEIGHT)
    canvas.draw_polygon("#5C5E63", 268, HORIZON, 372, HORIZON, 680, HEIGHT, -40, HEIGHT)
    for y, length in ((198, 12), (226, 22), (274, 36), (350, 56), (450, 40)):
        canvas.draw_line("#E9E6DA", length // 7 + 1, 320, y, 320, y + length)


def _draw_pothole(canvas: Canvas, random: Random) -> None:
    x, y = random.randint(270, 370), random.randint(340, 380)
    for _ in range(7):
        end_x, end_y = x + random.randint(-190, 190), y + random.randint(-70, 90)
        bend_x = (x + end_x) // 2 + random.randint(-25, 25)
        canvas.draw_line("#34353A", 2, x, y, bend_x, (y + end_y) // 2, end_x, end_y)
    centres = [(x + offset, y + random.randint(-16, 16)) for offset in (-55, 0, 55)]
    for color, radius, drop in (("#8A8376", 78, 0), ("#2B2A29", 68, 0), ("#75858C", 50, 8)):
        for centre_x, centre_y in centres:
            canvas.draw_ellipse(color, centre_x, centre_y + drop, radius, radius // 2)


def _draw_broken_railing(canvas: Canvas, random: Random) -> None:
    canvas.draw_box("#6C8F94", 0, HORIZON + 22, WIDTH, HEIGHT)
    canvas.draw_box("#B5B0A4", 0, 380, WIDTH, 30)
    canvas.draw_box("#5C5E63", 0, 410, WIDTH, 70)
    gap_x = random.choice((200, 280))
    for x in range(40, WIDTH, 80):
        if x != gap_x + 80:
            canvas.draw_box("#ECE9DF", x - 9, 262, 18, 122)
    for y in (285, 330):
        canvas.draw_line("#E0A62B", 11, 0, y, gap_x, y, gap_x + 62, y + 48)
        canvas.draw_line("#E0A62B", 11, gap_x + 122, y + 22, gap_x + 160, y, WIDTH, y)


def _draw_flood(canvas: Canvas, random: Random) -> None:
    canvas.draw_box("#8B7A55EB", 0, HORIZON + 4, WIDTH, HEIGHT)
    for _ in range(46):
        x, y = random.randint(-40, WIDTH), random.randint(HORIZON + 16, HEIGHT)
        canvas.draw_ellipse("#D9D2B880", x, y, (y - 150) // 6, 1 + y // 240)


def _draw_blocked_drain(canvas: Canvas, random: Random) -> None:
    canvas.draw_ellipse("#6F7F78D0", 330, 400, 210, 56)
    canvas.draw_polygon("#D2CDC0", 246, HORIZON, 272, HORIZON, 250, HEIGHT, 20, HEIGHT)
    canvas.draw_polygon("#33413B", 252, HORIZON, 266, HORIZON, 222, HEIGHT, 52, HEIGHT)
    for _ in range(60):
        color = random.choice(("#EDEDED", "#C8442F", "#4C7F3B", "#3E74B8", "#8A6A3A"))
        x, y = random.randint(140, 230), random.randint(335, 420)
        canvas.draw_ellipse(color, x, y, random.randint(5, 14), random.randint(3, 7))


def _draw_dead_lamps(canvas: Canvas, random: Random) -> None:
    canvas.draw_box("#10183AB4", 0, 0, WIDTH, HEIGHT)
    canvas.draw_ellipse("#F3EFD6", random.randint(110, 240), 56, 20, 20)
    canvas.draw_polygon("#FFE9A050", 360, 122, 316, 226, 404, 226)
    for x, top, bottom, color in ((392, 120, 222, "#FFE9A0"), (500, 44, 400, "#596078")):
        arm = (bottom - top) // 3
        canvas.draw_line("#8C93A8", arm // 12, x, bottom, x, top + 14, x - arm, top)
        canvas.draw_ellipse(color, x - arm, top + 3, arm // 4, arm // 10)


def _draw_fallen_tree(canvas: Canvas, random: Random) -> None:
    canvas.draw_line("#5B4028", 34, 620, 380, 420, 345, 250, 340)
    for _ in range(26):
        color = random.choice(("#3F7240", "#538A4B", "#2F5E36"))
        canvas.draw_ellipse(color, random.randint(150, 350), random.randint(275, 375), 44, 32)


PROBLEM_DRAWINGS: dict[ReportCategory, Callable[[Canvas, Random], None]] = {
    ReportCategory.ROAD: _draw_pothole,
    ReportCategory.BRIDGE: _draw_broken_railing,
    ReportCategory.FLOOD: _draw_flood,
    ReportCategory.DRAINAGE: _draw_blocked_drain,
    ReportCategory.STREETLIGHT: _draw_dead_lamps,
    ReportCategory.OTHER: _draw_fallen_tree,
}
