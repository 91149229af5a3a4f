from email import message_from_bytes, policy

import pytest


def parse_serialised(message):
    return message_from_bytes(message.as_bytes(), policy=policy.default)


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_both_parts_hold_the_values(compose, subtype):
    body = parse_serialised(compose()).get_body((subtype,)).get_content()

    assert "042917" in body
    assert "Didn’t ask for a code?" in body


def test_message_has_the_headers_that_receivers_require(compose):
    message = parse_serialised(compose())

    assert message["From"] == "Still In <games@stillin.example>"
    assert message["Date"] == "Mon, 10 Aug 2026 09:00:00 +0000"
    assert message["Message-ID"].endswith("@stillin.example>")


def test_only_the_html_part_escapes_values(compose):
    message = compose(values={"code": "<b>&", "lifetime_minutes": 10})

    assert "&lt;b&gt;&amp;" in message.get_body(("html",)).get_content()
    assert "<b>&" in message.get_body(("plain",)).get_content()


def test_long_unicode_subject_survives_seven_bit_transport(compose):
    subject = "Zoë’s Cup ⚽: you’re through to gameweek 22, with seven of twelve players still in"
    message = compose(subject=subject)

    assert message.as_bytes().isascii()
    assert parse_serialised(message)["Subject"] == subject


@pytest.mark.parametrize(
    "subject", ["Cup\r\nBcc: dan@example.com", "=?utf-8?q?Cup=0D=0ABcc:_dan@example.com?="]
)
def test_subject_cannot_add_a_header(compose, subject):
    message = parse_serialised(compose(subject=subject))

    assert message["Bcc"] is None
    assert "dan@example.com" in message["Subject"]


def test_long_unsubscribe_url_stays_a_plain_url(compose):
    url = f"https://stillin.example/unsubscribe/{'a' * 100}"

    assert f"List-Unsubscribe: <{url}>\n" in compose(unsubscribe_url=url).as_string()
