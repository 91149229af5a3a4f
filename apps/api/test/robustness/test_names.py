import pytest

from stillin.jobs.run_all import run_all_jobs

NAMES = ["Zoë Müller", "👩‍👩‍👧 FC ⚽", "محمد صلاح", "נועה כהן", "孫興慜", "Nguyễn Văn"]


@pytest.mark.parametrize("name", NAMES)
def test_name_is_kept_in_the_api_the_page_the_export_and_the_mail(
    name, app, create_game, clock, runtime, mailer
):
    game = create_game("Ann", "Bob", name=name)
    game.users["Bob"].request_json("PATCH", "/me", {"displayName": name})
    clock.set_time(game.deadline)

    run_all_jobs(runtime)

    assert game.get_view()["name"] == name
    assert name in game.get_members()
    assert name in app.test_client().get(f"/join/{game.join_code}").text
    assert name in game.organiser.request("GET", f"{game.path}/export").text
    assert mailer.list_messages_to(game.organiser.email)[0]["Subject"].startswith(name)
