import re
from dataclasses import replace
from html import unescape

import pytest

from stillin.rate_limits import join_codes
from test.support.app_factory import create_sibling_app


@pytest.fixture
def game(create_game):
    return create_game("Priya", "Maya", name="Family Cup")


def get_page(app, code):
    return app.test_client().get(f"/join/{code}")


def get_preview_tags(page):
    tags = re.findall(r'<meta property="og:([\w:]+)" content="([^"]*)">', page.text)
    return {name: unescape(content) for name, content in tags}


def test_page_shows_the_game_and_opens_the_app(app, game):
    page = get_page(app, game.join_code)

    assert (page.status_code, page.mimetype) == (200, "text/html")
    assert ">Family Cup</h1>" in page.text
    assert f'href="app://join/{game.join_code}"' in page.text


def test_page_names_no_member(app, game):
    assert not re.search(f"Priya|Maya|{game.id}", get_page(app, game.join_code).text)


def test_page_has_a_link_preview(app, game):
    tags = get_preview_tags(get_page(app, game.join_code))

    assert tags["title"] == "Join Family Cup"
    assert game.join_code in tags["description"]
    assert tags["url"] == f"https://stillin.example/join/{game.join_code}"
    with app.test_client().get(tags["image"]) as image:
        assert image.mimetype == "image/png"


@pytest.mark.parametrize("path_format", ["{}", "{}/", "{}.", "%20{}"])
def test_code_is_read_as_people_paste_it(app, game, path_format):
    assert get_page(app, path_format.format(game.join_code.lower())).status_code == 200


def test_game_name_stays_text(app, create_game):
    name = '"><script>alert(1)</script> {{ 7*7 }} &'

    page = get_page(app, create_game("Priya", name=name).join_code)

    assert "<script" not in page.text
    assert get_preview_tags(page)["title"] == f"Join {name}"


def test_every_resource_is_served_by_this_server(app, game):
    client = app.test_client()
    page = get_page(app, game.join_code)
    with client.get("/assets/page.css") as stylesheet:
        font_paths = [f"/assets/{name}" for name in re.findall(r'url\("(.*?)"', stylesheet.text)]
    paths = re.findall(r'<(?:link|img)[^>]* (?:href|src)="(.*?)"', page.text) + font_paths

    assert len(paths) == 5
    for path in paths:
        with client.get(path) as resource:
            assert path.startswith("/assets/")
            assert resource.status_code == 200
    assert page.headers["Content-Security-Policy"].startswith("default-src 'none'")


@pytest.mark.parametrize("name", ["missing.css", "..", "%00", "a" * 300])
def test_unknown_asset_gives_404(app, name):
    assert app.test_client().get(f"/assets/{name}").status_code == 404


def test_store_button_appears_only_for_a_configured_listing(runtime, game):
    with create_sibling_app(runtime, app_store_url="https://store.example/still-in") as app:
        page = get_page(app, game.join_code)

    assert 'href="https://store.example/still-in"' in page.text
    assert "Android" not in page.text


@pytest.mark.parametrize("code", ["AAAAAA", "%00", "%ED%A0%80", "<b>", "A" * 2000])
def test_unknown_code_gets_a_page_that_says_so(app, code):
    page = get_page(app, code)

    assert (page.status_code, page.mimetype) == (404, "text/html")
    assert "We can’t find that game" in page.text


def test_too_many_misses_hide_even_a_known_game(app, game, monkeypatch):
    limit = replace(join_codes.MISSES_PER_IP, max_hit_count=2)
    monkeypatch.setattr(join_codes, "MISSES_PER_IP", limit)
    assert [get_page(app, "AAAAAA").status_code for _ in range(2)] == [404, 404]

    page = get_page(app, game.join_code)

    assert (page.status_code, page.mimetype) == (429, "text/html")
    assert page.headers["Retry-After"] == "900"
    assert "Family Cup" not in page.text
