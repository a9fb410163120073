"""The routes, assembled without settings so that the OpenAPI document needs none."""

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from app import health
from app.auth import deletion_page
from app.auth import routes as auth_routes
from app.events import routes as event_routes
from app.photos import routes as photo_routes
from app.sync import routes as sync_routes


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Ichinomichi API",
        version="1.0.0",
        lifespan=lifespan,
        openapi_url=None,
        redirect_slashes=False,
        separate_input_output_schemas=False,
        generate_unique_id_function=get_operation_id,
        # Traces would record URLs and exception messages, which can hold user data.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    api.include_router(sync_routes.router)
    api.include_router(photo_routes.router)
    api.include_router(auth_routes.router)
    api.include_router(event_routes.router)
    api.include_router(health.router)
    api.include_router(deletion_page.router)
    return api
