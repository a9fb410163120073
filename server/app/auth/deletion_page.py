"""The web page on which a user deletes a backup without the app, as Google Play requires."""

from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.templating import Jinja2Templates

from app.resources import AppResources

templates = Jinja2Templates(Path(__file__).parent / "templates")

router = APIRouter(include_in_schema=False)


@router.get("/delete-backup")
async def show_deletion_page(request: Request, resources: AppResources) -> Response:
    return templates.TemplateResponse(
        request,
        "delete-backup.html",
        {"google_client_id": resources.settings.google_client_id},
        headers={"Content-Security-Policy": "frame-ancestors 'none'"},
    )
