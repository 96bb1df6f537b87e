import secrets
from typing import Annotated

from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from curbline.core.dependencies import SessionDep
from curbline.tracking.geo import build_map_url
from curbline.tracking.service import find_tracking_page

router = APIRouter(tags=["tracking"])

_templates = Environment(
    loader=PackageLoader("curbline.tracking"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@router.get("/t/{tracking_token:path}", response_class=HTMLResponse)
async def get_tracking_page(
    tracking_token: str,
    session: SessionDep,
    user_agent: Annotated[str, Header(include_in_schema=False)] = "",
) -> HTMLResponse:
    """Render the customer's page. The token is its only credential."""
    page = await find_tracking_page(session, tracking_token)
    if page is None:
        return _render_page("not_found.html", 404)
    map_url = build_map_url(page.live.coordinates, user_agent) if page.live else None
    return _render_page("tracking.html", 200, page=page, map_url=map_url)


def _render_page(template_name: str, status_code: int, **context: object) -> HTMLResponse:
    nonce = secrets.token_urlsafe()
    headers = {
        "Content-Security-Policy": (
            f"default-src 'none'; style-src 'unsafe-inline'; script-src 'nonce-{nonce}'; "
            "connect-src 'self'; img-src data:; base-uri 'none'; frame-ancestors 'none'"
        ),
        "Referrer-Policy": "no-referrer",
        "X-Robots-Tag": "noindex, nofollow",
    }
    html = _templates.get_template(template_name).render(context, nonce=nonce)
    return HTMLResponse(html, status_code, headers)
