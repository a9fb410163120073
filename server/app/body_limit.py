from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.error_handlers import BODY_TOO_LARGE, build_error_response


class BodyTooLargeMiddleware:
    """Replaces the plain-text 413 of `max_body_size`, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def replace_response(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                await build_error_response(BODY_TOO_LARGE)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, replace_response)
