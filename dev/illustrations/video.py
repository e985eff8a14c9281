from collections.abc import Sequence
from io import BytesIO

import av
from PIL import Image

FRAME_RATE = 12


def encode_video(
    frames: Sequence[Image.Image], container_format: str, first_frame_index: int = 0
) -> bytes:
    """Encode H.264 whose timestamps start at `first_frame_index`."""
    buffer = BytesIO()
    options = {"preset": "ultrafast", "tune": "zerolatency", "crf": "27", "threads": "1"}
    with av.open(buffer, "w", format=container_format) as output:
        width, height = frames[0].size
        stream = output.add_stream("libx264", FRAME_RATE, options, width=width, height=height)
        for index, image in enumerate(frames, first_frame_index):
            frame = av.VideoFrame.from_image(image)
            frame.pts = index
            output.mux(stream.encode(frame))
        output.mux(stream.encode())
    return buffer.getvalue()
