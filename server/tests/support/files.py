"""Builds photos and videos in memory, and inspects the media directory."""

import os
from io import BytesIO
from random import Random

import av
from PIL import ExifTags, Image

LOCATION_TAG = "-07.0512+110.4381/"
DEVICE_NAME = "ExamplePhone 9"


def create_test_image(size=(120, 80)):
    """A blue image whose top left quarter is red."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1] // 2))
    return image


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_photo(size=(120, 80), image_format="JPEG"):
    """A photo that carries a device name and a GPS position."""
    exif = Image.Exif()
    exif[ExifTags.Base.Model] = DEVICE_NAME
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "S"}
    return encode_image(create_test_image(size), image_format, exif=exif, comment=DEVICE_NAME)


def create_noisy_photo(size, orientation=1):
    """A JPEG of random pixels, which compress badly."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    noise = Image.frombytes("RGB", size, Random(1).randbytes(size[0] * size[1] * 3))
    return encode_image(noise, exif=exif)


def create_video(
    frame_count=2, frame_rate=1, codec="libx264", container="mp4", rotation=0, has_audio=False
):
    """A 128 x 96 video that carries a device name and a location tag."""
    buffer = BytesIO()
    with av.open(buffer, "w", format=container) as output:
        output.metadata.update(location=LOCATION_TAG, comment=DEVICE_NAME)
        options = {"x265-params": "log-level=none"} if codec == "libx265" else {}
        stream = output.add_stream(codec, frame_rate, options, width=128, height=96)
        stream.metadata["handler_name"] = DEVICE_NAME
        if rotation:
            stream.set_display_rotation(rotation)
        if has_audio:
            audio = output.add_stream("aac", 8000, layout="mono")
            silence = av.AudioFrame("fltp", "mono", 8000)
            silence.planes[0].update(bytes(silence.planes[0].buffer_size))
            silence.sample_rate = 8000
            output.mux(audio.encode(silence) + audio.encode())
        for _ in range(frame_count):
            output.mux(stream.encode(av.VideoFrame.from_image(create_test_image((128, 96)))))
        output.mux(stream.encode())
    return buffer.getvalue()


def upload_media(actor, project, content=None, **fields):
    data = {"project_id": project["id"], "kind": "photo", "source": "ground"} | fields
    if content is None:
        content = create_video() if data["kind"] == "video" else create_photo()
    return actor.post("/media", data=data, files={"file": ("upload", content)})


def list_stored_files(settings):
    return sorted(path for path in settings.media_directory.rglob("*") if path.is_file())


def backdate_stored_files(settings):
    """Make every file and directory old enough for the orphan sweep."""
    for path in settings.media_directory.rglob("*"):
        os.utime(path, (0, 0))
