"""A building site for each project category, at each stage of the work."""

from collections.abc import Callable

from dev.illustrations import props
from dev.illustrations.props import CONCRETE, EARTH, GLASS, GRAVEL, ORANGE, WATER, WHITE
from dev.illustrations.renderer import Scene

# Stages 0 to 2 are thirds of the work.
FINISHED_STAGE = 3
FAR = 400


def get_stage(actual_pct: float) -> int:
    return int(actual_pct / 100 * FINISHED_STAGE)


def build_site(category: str, stage: int) -> Scene:
    scene = Scene()
    SITE_BUILDERS[category](scene, stage)
    return scene


def _get_work_front(stage: int) -> int:
    """The x up to which a linear work is built."""
    return (-6, -2, 2, 60)[stage]


def _build_road(scene: Scene, stage: int) -> None:
    front_x = _get_work_front(stage)
    scene.add_patch(-FAR, -5.5, 2 * FAR, 11, EARTH)
    scene.add_patch(-FAR, -4, FAR + front_x + 7, 8, GRAVEL)
    props.add_road(scene, -FAR, FAR if stage == FINISHED_STAGE else front_x, -4)
    props.add_neighbourhood(scene, 10)
    for x in range(-30, min(front_x, 40), 12):
        scene.add_box((x, 5, 0), (0.2, 0.2, 6), GRAVEL)
        scene.add_box((x - 0.1, 3.4, 6), (0.4, 1.8, 0.18), WHITE)
    if stage == FINISHED_STAGE:
        props.add_truck(scene, -7, 0.8, "#3D7FC4")
        props.add_truck(scene, 6, -3.2, "#4CA877")
        return
    props.add_excavator(scene, front_x + 4, 0.5)
    props.add_truck(scene, front_x - 5, 0.8)
    props.add_barriers(scene, front_x - 5, -5.2, 8)
    props.add_stockpile(scene, front_x + 11, -3, GRAVEL)
    props.add_worker(scene, front_x + 1, -2)
    props.add_worker(scene, front_x + 3, -3)


def _build_bridge(scene: Scene, stage: int) -> None:
    scene.add_patch(-9, -FAR, 18, 2 * FAR, EARTH)
    scene.add_patch(-7, -FAR, 14, 2 * FAR, WATER)
    props.add_neighbourhood(scene, 15)
    for start_x in (-60, 9):
        scene.add_box((start_x, -3, 0), (51, 6, 3), GRAVEL)
        color = props.ASPHALT if stage >= 2 else EARTH
        scene.add_box((start_x, -3, 3), (51, 6, 0.1), color)
    for pier_x in (-3.6, 2.4):
        scene.add_box((pier_x, -1.6, 0), (1.2, 3.2, 1.7), CONCRETE)
        if stage > 0:
            scene.add_box((pier_x - 0.3, -2.8, 1.7), (1.8, 5.6, 0.5), CONCRETE)
    for girder_y in (-2.7, -0.3, 2.1) if stage > 0 else ():
        scene.add_box((-9, girder_y, 2.2), (12 if stage == 1 else 18, 0.6, 0.6), "#D1553A")
    if stage == 2:
        scene.add_box((-9, -3, 2.8), (10, 6, 0.3), CONCRETE)
        props.add_worker(scene, -1, -1, 3.1)
    if stage == FINISHED_STAGE:
        scene.add_box((-9, -3, 2.8), (18, 6, 0.3), props.ASPHALT)
        for rail_y in (-3, 2.8):
            scene.add_box((-12, rail_y, 4.1), (24.2, 0.2, 0.18), props.YELLOW)
            for post_x in range(-12, 13, 2):
                scene.add_box((post_x, rail_y, 3.1), (0.2, 0.2, 1), WHITE)
        return
    props.add_crane(scene, 10.5, 5, 10)
    props.add_excavator(scene, -14, -8)
    props.add_worker(scene, 8, -6)
    props.add_stockpile(scene, 10, -9, GRAVEL)


def _build_building(scene: Scene, stage: int) -> None:
    is_finished = stage == FINISHED_STAGE
    scene.add_patch(-14, -9, 28, 17, CONCRETE if is_finished else EARTH)
    props.add_road(scene, -FAR, FAR, -17, 7)
    props.add_neighbourhood(scene, 13)
    scene.add_box((-8.3, -3.3, 0), (16.6, 7.6, 0.3), CONCRETE)
    for floor_index in range(min(stage + 1, 3)):
        z = 0.3 + floor_index * 2.7
        if floor_index < stage * 2 - 2:
            scene.add_box((-8, -3, z), (16, 7, 2.4), "#F3E3C3" if is_finished else "#C9744F")
            for window_x in range(-7, 7, 3):
                color = GLASS if is_finished else props.DARK
                scene.add_box((window_x, -3.05, z + 0.7), (2, 0.05, 1.3), color)
        else:
            for column_x in (-8, -4.1, -0.25, 3.6, 7.5):
                scene.add_box((column_x, -3, z), (0.5, 0.5, 2.4), CONCRETE)
                scene.add_box((column_x, 3.5, z), (0.5, 0.5, 2.4), CONCRETE)
        if floor_index < stage:
            scene.add_box((-8.3, -3.3, z + 2.4), (16.6, 7.6, 0.3), WHITE)
    if is_finished:
        for step in range(3):
            size = (17.6 - step * 2, 8.6 - step * 2.8, 0.6)
            scene.add_box((step - 8.8, step * 1.4 - 3.8, 8.4 + step * 0.6), size, "#C8603F")
        props.add_tree(scene, -12, -4)
        props.add_tree(scene, 12, -4)
        return
    props.add_crane(scene, 10.5, 1, 11.5)
    props.add_truck(scene, -11, -8)
    props.add_stockpile(scene, 4, -8, "#C9744F")
    props.add_worker(scene, -2, -6)
    props.add_worker(scene, 1, -5)


def _add_channel(scene: Scene, stage: int, wall_color: str) -> None:
    front_x = _get_work_front(stage)
    scene.add_patch(-FAR, -4, 2 * FAR, 8, EARTH)
    scene.add_patch(-FAR, -2, 2 * FAR, 4, "#8C6742")
    scene.add_patch(-FAR, -2, 2 * FAR if stage == FINISHED_STAGE else FAR + front_x, 4, WATER)
    for x in range(front_x - 3, -45, -3):
        scene.add_box((x, -2.4, 0), (2.9, 0.4, 0.5), wall_color)
        scene.add_box((x, 2, 0), (2.9, 0.4, 1.1), wall_color)
    if stage < FINISHED_STAGE:
        props.add_excavator(scene, front_x + 2, 2.6)
        props.add_stockpile(scene, front_x + 7, -6, EARTH)
        props.add_worker(scene, front_x + 1, -1)
        props.add_worker(scene, front_x + 3, -3.4)


def _build_drainage(scene: Scene, stage: int) -> None:
    _add_channel(scene, stage, CONCRETE)
    props.add_road(scene, -FAR, FAR, -14, 7)
    props.add_neighbourhood(scene, 9)
    if stage < FINISHED_STAGE:
        props.add_barriers(scene, -10, -6.9, 11)
    else:
        for x in (-15, -4, 12):
            scene.add_box((x, -2.6, 1.1), (3, 5.2, 0.25), WHITE)


def _build_irrigation(scene: Scene, stage: int) -> None:
    field_colors = ("#A9CE62", "#C9D66B", "#7DB85C", "#9CCBB0", "#DCCB6A")
    for column in range(-8, 8):
        for row, y in enumerate((-38, -27, -16, 5, 16, 27, 38, 49)):
            scene.add_patch(column * 13, y, 12.3, 10.3, field_colors[(column * 2 + row) % 5])
    _add_channel(scene, stage, "#A7A398")
    for x, y in ((-22, 16), (-9, 27), (4, 16), (17, 27), (26, 6)):
        props.add_tree(scene, x, y)
    if stage >= 2:
        for post_y in (-1.9, 1.5):
            scene.add_box((-3, post_y, 0), (0.4, 0.4, 3.2), "#2F6FB5")
        scene.add_box((-3.2, -2, 3.2), (0.8, 4, 0.35), "#2F6FB5")
        scene.add_box((-2.9, -1.5, 0.5), (0.2, 3, 1.6), ORANGE)


def _build_retaining_wall(scene: Scene, stage: int) -> None:
    front_x = _get_work_front(stage)
    scene.add_patch(-FAR, -5, 2 * FAR, 9, CONCRETE if stage == FINISHED_STAGE else EARTH)
    props.add_road(scene, -FAR, FAR, -12, 7)
    for step in range(3):
        y, z = 3 + step * 1.6, step * 1.3
        scene.add_box((-70, y, z), (140, 14 - step * 1.6, 1.3), "#B48454")
        for x in range(front_x - 4, -40, -4):
            scene.add_box((x, y - 0.9, z), (3.85, 0.9, 1.3), "#BDBAB0")
    scene.add_box((-70, 6.2, 3.9), (140, 10.8, 0.2), "#7FB160")
    for x in range(-30, 31, 7):
        scene.add_box((x, 9, 4.1), (2.4, 2.4, 1.5 + x % 3 * 0.4), props.LEAF_COLORS[x % 3])
    if stage == FINISHED_STAGE:
        props.add_truck(scene, -3, -8, "#3D7FC4")
        return
    props.add_excavator(scene, front_x + 2, -1.5)
    props.add_stockpile(scene, front_x - 5, -3, GRAVEL)
    props.add_barriers(scene, -12, -4.8, 12)
    props.add_worker(scene, front_x, -2.5)


SITE_BUILDERS: dict[str, Callable[[Scene, int], None]] = {
    "road": _build_road,
    "bridge": _build_bridge,
    "building": _build_building,
    "drainage": _build_drainage,
    "irrigation": _build_irrigation,
    "other": _build_retaining_wall,
}
