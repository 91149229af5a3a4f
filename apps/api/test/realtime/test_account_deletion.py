from test.realtime.socket_client import DISCONNECT


def test_account_deletion_disconnects_the_user_from_every_process(
    create_game, connect, open_socket
):
    game = create_game("Priya", "Maya")
    clients = [connect(game, "Maya", server_index) for server_index in (0, 1)]

    game.users["Maya"].request_json("DELETE", "/me")

    assert [client.receive() for client in clients] == [DISCONNECT, DISCONNECT]
    assert open_socket({"token": game.users["Maya"].token}).refusal == "unauthenticated"
