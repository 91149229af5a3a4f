from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

from stillin.realtime.events import publish_notification_events, publish_session_end
from stillin.realtime.manager import PostgresManager


def test_authorisation_is_repeated_if_a_revocation_arrives_during_it(runtime):
    manager = PostgresManager(runtime)
    call_count = 0

    with closing(manager._listen()) as messages, ThreadPoolExecutor() as executor:
        first_message = executor.submit(next, messages)

        def authorise():
            nonlocal call_count
            call_count += 1
            if call_count == 1:
                with runtime.begin() as context:
                    publish_session_end(context.db, "0a")
                    publish_notification_events(context.db, ["0b"])
                first_message.result()

        manager.grant_rooms(authorise)

    assert call_count == 2
