"""The machines, people and surroundings that every site shares."""

from dev.illustrations.renderer import Scene

ASPHALT = "#4A4E57"
CONCRETE = "#D9D6CE"
DARK = "#2F333B"
EARTH = "#C79A68"
GLASS = "#A6D4EA"
GRAVEL = "#B5AEA2"
ORANGE = "#F2712B"
WATER = "#5BA8C9"
WHITE = "#F7F4EC"
YELLOW = "#F7BE2F"
LEAF_COLORS = ("#4E9655", "#5FA85A", "#3F8650")
WALL_COLORS = ("#F3E6CC", "#DCEBE4", "#F5D9C0", "#EDEDE6")


def add_tree(scene: Scene, x: float, y: float) -> None:
    variant = round(abs(x) + abs(y)) % 3
    trunk_height = 1.4 + variant * 0.5
    scene.add_box((x - 0.2, y - 0.2, 0), (0.4, 0.4, trunk_height), "#7A5A3C")
    scene.add_box((x - 1.4, y - 1.4, trunk_height), (2.8, 2.8, 1.7), LEAF_COLORS[variant])
    scene.add_box((x - 0.9, y - 0.9, trunk_height + 1.7), (1.8, 1.8, 1), LEAF_COLORS[variant])


def add_house(scene: Scene, x: float, y: float) -> None:
    scene.add_box((x, y, 0), (6, 5, 2.8), WALL_COLORS[round(x) % 4])
    scene.add_box((x + 0.9, y - 0.05, 0), (1, 0.05, 2), "#8A6242")
    scene.add_box((x + 3, y - 0.05, 1), (2, 0.05, 1), GLASS)
    for step in range(3):
        inset = step * 0.95 - 0.4
        size = (6.8 - step * 0.8, 5 - 2 * inset, 0.5)
        scene.add_box((x - 0.4 + step * 0.4, y + inset, 2.8 + step * 0.5), size, "#C8603F")


def add_neighbourhood(scene: Scene, y: float) -> None:
    """Houses and trees along the far side, with a gap for a river."""
    for x in (-39, -28, -17, 10, 21, 32):
        add_house(scene, x, y)
        add_tree(scene, x + 8.5, y + 1)


def add_worker(scene: Scene, x: float, y: float, z: float = 0) -> None:
    scene.add_box((x, y, z), (0.45, 0.35, 0.85), "#33486B")
    scene.add_box((x - 0.08, y - 0.03, z + 0.85), (0.61, 0.41, 0.65), ORANGE)
    scene.add_box((x + 0.06, y + 0.02, z + 1.5), (0.33, 0.31, 0.26), "#C98F63")
    scene.add_box((x, y - 0.04, z + 1.76), (0.45, 0.43, 0.18), YELLOW)


def add_barriers(scene: Scene, start_x: float, y: float, count: int) -> None:
    for index in range(count):
        color = WHITE if index % 2 else ORANGE
        scene.add_box((start_x + index * 1.9, y, 0), (1.6, 0.4, 0.8), color)


def add_truck(scene: Scene, x: float, y: float, color: str = ORANGE) -> None:
    for wheel_x in (0.4, 1.6, 4.2):
        scene.add_box((x + wheel_x, y, 0), (0.95, 2.2, 0.8), DARK)
    scene.add_box((x, y, 0.8), (3.8, 2.2, 1.3), color)
    scene.add_box((x + 0.4, y + 0.3, 2.1), (3, 1.6, 0.35), GRAVEL)
    scene.add_box((x + 4, y, 0.8), (1.6, 2.2, 0.8), WHITE)
    scene.add_box((x + 4.05, y + 0.05, 1.6), (1.45, 2.1, 0.7), GLASS)
    scene.add_box((x + 4, y, 2.3), (1.55, 2.2, 0.15), WHITE)


def add_excavator(scene: Scene, x: float, y: float) -> None:
    for track_y in (0, 1.8):
        scene.add_box((x, y + track_y, 0), (3.6, 0.6, 0.7), DARK)
    scene.add_box((x, y + 0.1, 0.7), (3.1, 2.2, 1), YELLOW)
    scene.add_box((x + 1.5, y + 0.15, 1.7), (1.4, 1.1, 1), GLASS)
    scene.add_box((x + 1.4, y + 0.1, 2.7), (1.6, 1.2, 0.15), YELLOW)
    scene.add_box((x + 2.5, y + 1.5, 1.7), (0.55, 0.5, 2.2), YELLOW)
    scene.add_box((x + 2.5, y + 1.5, 3.9), (3.7, 0.5, 0.55), YELLOW)
    scene.add_box((x + 5.75, y + 1.55, 1.6), (0.4, 0.4, 2.3), YELLOW)
    scene.add_box((x + 5.1, y + 1.2, 0.8), (1.2, 1.1, 0.8), DARK)


def add_crane(scene: Scene, x: float, y: float, height: float) -> None:
    scene.add_box((x - 0.8, y - 0.8, 0), (2.3, 2.3, 0.6), CONCRETE)
    scene.add_box((x, y, 0.6), (0.7, 0.7, height - 0.6), YELLOW)
    scene.add_box((x - 11, y + 0.1, height), (15, 0.5, 0.5), YELLOW)
    scene.add_box((x + 2.4, y - 0.1, height - 1), (1.5, 0.9, 1), GRAVEL)
    scene.add_box((x - 8, y + 0.3, height - 2), (0.08, 0.08, 2), DARK)
    scene.add_box((x - 9.5, y + 0.1, height - 2.4), (3, 0.5, 0.4), ORANGE)


def add_stockpile(scene: Scene, x: float, y: float, color: str) -> None:
    for step in range(3):
        side = 3 - step
        scene.add_box((x + step / 2, y + step / 2, step * 0.45), (side, side, 0.45), color)


def add_road(scene: Scene, start_x: float, end_x: float, y: float, width: float = 8) -> None:
    scene.add_patch(start_x, y, end_x - start_x, width, ASPHALT)
    for edge_y in (y + 0.3, y + width - 0.45):
        scene.add_patch(start_x, edge_y, end_x - start_x, 0.15, WHITE)
    for x in range(max(round(start_x) + 1, -60), min(round(end_x) - 2, 60), 5):
        scene.add_patch(x, y + width / 2 - 0.1, 2.4, 0.2, WHITE)
