from datetime import datetime

import pytest

from tests.support.locations import build_timestamp


@pytest.fixture
def set_server_time(time_machine):
    def move_to(time):
        time_machine.move_to(datetime.fromisoformat(build_timestamp(time)), tick=False)

    return move_to


@pytest.fixture(autouse=True)
def start_at_noon(set_server_time):
    set_server_time("12:00")
