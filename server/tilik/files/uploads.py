"""Checks and converts an uploaded photo or video into a staging directory."""

import asyncio
from collections.abc import AsyncIterator, Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

from starlette.datastructures import UploadFile

from tilik.files.photos import MAX_PHOTO_BYTES, process_photo
from tilik.files.processed import ProcessedFile
from tilik.files.storage import FileStorage
from tilik.files.videos import MAX_VIDEO_BYTES, process_video
from tilik.upload_form import FileLimit


@dataclass(frozen=True)
class UploadType(FileLimit):
    process: Callable[[BinaryIO, Path], ProcessedFile]
    # One thread, so that a worker's memory holds one decoded file however many are uploading.
    executor: ThreadPoolExecutor


PHOTO = UploadType("photo", MAX_PHOTO_BYTES, process_photo, ThreadPoolExecutor(1))
VIDEO = UploadType("video", MAX_VIDEO_BYTES, process_video, ThreadPoolExecutor(1))


@asynccontextmanager
async def stage_upload(
    storage: FileStorage, file: UploadFile, upload_type: UploadType
) -> AsyncIterator[ProcessedFile]:
    """Check and convert `file`. Whatever `store_file` has not taken is deleted on exit."""
    upload_type.check_size(file)
    with storage.create_staging_directory() as directory:
        yield await asyncio.get_running_loop().run_in_executor(
            upload_type.executor, upload_type.process, file.file, Path(directory)
        )
