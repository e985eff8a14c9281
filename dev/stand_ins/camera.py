"""A live HLS test camera."""

from fastapi import APIRouter

router = APIRouter(prefix="/stand-ins/camera")
