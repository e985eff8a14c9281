from dev.seed.context import SeedContext
from dev.stand_ins.camera import DEAD_STREAM_PATH, LIVE_STREAM_PATH
from tilik.cameras.schemas import CameraCreate
from tilik.cameras.service import create_camera

STREAM_PATHS_BY_NAME = {"Area kerja utama": LIVE_STREAM_PATH, "Pintu masuk": DEAD_STREAM_PATH}
MIN_CONTRACT_VALUE = 3_000_000_000


def seed_cameras(context: SeedContext) -> None:
    """Give each large, unfinished project a live camera and a dead one."""
    public_url = context.services.settings.public_url
    for project in context.projects:
        if project.contract_value >= MIN_CONTRACT_VALUE and project.actual_pct < 100:
            for name, path in STREAM_PATHS_BY_NAME.items():
                body = CameraCreate(name=name, stream_url=public_url + path)
                create_camera(context.transaction, project, body, context.admins[0])
