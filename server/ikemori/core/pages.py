"""Public HTML pages. Templates extend `base.html`, and Jinja escapes every value."""

from functools import partial
from typing import Any

from flask import Blueprint, Response, make_response, render_template, request

from ikemori.core.settings import get_settings
from ikemori.core.translations import Language, translate_text

# Browsers report Norwegian as `nb` or `nn` as well as `no`.
LANGUAGES_BY_TAG: dict[str, Language] = {
    "en": "en",
    "no": "no",
    "nb": "no",
    "nn": "no",
    "de": "de",
    "nl": "nl",
    "ja": "ja",
}
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self'; style-src 'self'; base-uri 'none'; "
        "form-action 'none'; frame-ancestors 'none'"
    ),
    "X-Content-Type-Options": "nosniff",
    "Referrer-Policy": "no-referrer",
    # An owner can withdraw a page at any time, so caches must revalidate it.
    "Cache-Control": "no-cache",
    "Vary": "Accept-Language",
}

blueprint = Blueprint("pages", "ikemori", static_folder="static", static_url_path="/static")


def get_page_language() -> Language:
    """Return the best match for the request's `Accept-Language`, or English."""
    for tag, _quality in request.accept_languages:
        if language := LANGUAGES_BY_TAG.get(tag.split("-")[0].lower()):
            return language
    return "en"


def render_page(template_name: str, **context: Any) -> Response:
    """Render `template_name` with `context`, `language`, `public_url` and the translator `t`."""
    language = get_page_language()
    html = render_template(
        template_name,
        language=language,
        public_url=get_settings().public_url,
        t=partial(translate_text, language),
        **context,
    )
    return make_response(html, PAGE_HEADERS)


def render_missing_page(title_key: str, text_key: str) -> Response:
    """Render a 404 page from two translation keys."""
    response = render_page("missing.html", title_key=title_key, text_key=text_key)
    response.status_code = 404
    return response
