import pytest

from ikemori.core.pages import render_missing_page


@pytest.mark.parametrize(
    ("accept_language", "expected_language"),
    [
        ("de-CH, en;q=0.8", "de"),
        ("nb-NO", "no"),
        ("fr, en;q=0.2, ja;q=0.5", "ja"),
        ("fr", "en"),
        ("", "en"),
    ],
)
def test_page_follows_accept_language(app, accept_language, expected_language):
    with app.test_request_context(headers={"Accept-Language": accept_language}):
        response = render_missing_page("pages:openInApp", "pages:tagline")

    assert f'<html lang="{expected_language}">' in response.get_data(as_text=True)


def test_stylesheet_is_public(client):
    with client.get("/static/pages.css") as response:
        assert (response.status_code, response.mimetype) == (200, "text/css")
