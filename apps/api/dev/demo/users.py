"""The test logins, and the simulated players who fill their games."""

from dataclasses import dataclass

from sqlalchemy import select

from stillin.runtime import Context
from stillin.users.models import UserRecord


@dataclass(frozen=True)
class TestLogin:
    name: str
    description: str


TEST_LOGINS = (
    TestLogin("Sam", "Has a pick to make, organises two games and has won one"),
    TestLogin("Priya", "Runs a 100-player game without playing; has a bye and a void round"),
    TestLogin("Dan", "Out of one game, a life down in another, removed from a third"),
    TestLogin("Alex", "No games yet"),
)

FIRST_NAMES = (
    *("Aoife", "Marcus", "Jo", "Tom", "Lee", "Zoë", "Kwame", "Hannah", "Ravi", "Niamh"),
    *("Oli", "Mei", "Gareth", "Fatima", "Callum", "Inês", "Theo", "Bex", "Yusuf", "Carys"),
)
SIMULATED_NAMES = (
    *FIRST_NAMES,
    "Maximilian Featherstone",
    *(f"{name} {initial}" for initial in "BHMW" for name in FIRST_NAMES),
)


def get_address(name: str) -> str:
    if name in SIMULATED_NAMES:
        return f"player{SIMULATED_NAMES.index(name) + 1}@example.com"
    return f"{name.lower()}@example.com"


def list_demo_addresses() -> list[str]:
    return [get_address(name) for name in (*(each.name for each in TEST_LOGINS), *SIMULATED_NAMES)]


def get_or_create_user(context: Context, name: str) -> UserRecord:
    address = get_address(name)
    user = context.db.scalar(select(UserRecord).where(UserRecord.email == address))
    if user is None:
        # Only the test logins get mail, which keeps the dev panel's list readable.
        user = UserRecord(
            email=address,
            display_name=name,
            created_at=context.clock.now(),
            notify_by_email=name not in SIMULATED_NAMES,
        )
        context.db.add(user)
        context.db.flush()
    return user
