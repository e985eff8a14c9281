"""The association files with which Android and iOS open project links in the app."""

from fastapi import APIRouter, HTTPException
from fastapi.responses import JSONResponse

from tilik.dependencies import ServicesDep

router = APIRouter(prefix="/.well-known")


@router.get("/assetlinks.json")
async def get_android_association(services: ServicesDep) -> JSONResponse:
    settings = services.settings
    if not (settings.android_package and settings.android_certificate_fingerprints):
        raise HTTPException(404)
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    relation = ["delegate_permission/common.handle_all_urls"]
    return JSONResponse([{"relation": relation, "target": target}])


@router.get("/apple-app-site-association")
async def get_ios_association(services: ServicesDep) -> JSONResponse:
    if not services.settings.ios_app_id:
        raise HTTPException(404)
    detail = {"appIDs": [services.settings.ios_app_id], "components": [{"/": "/app/projects/*"}]}
    return JSONResponse({"applinks": {"details": [detail]}})
