from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from app.events.schemas import ScreenName
from tests.support.device import get_error

pytestmark = pytest.mark.usefixtures("empty_counters")

VIEW = {"kind": "screenView", "screen": "explore", "count": 1}


def post_events(client, events):
    return client.post("/events", json={"events": events})


def get_counts(client):
    return client.get("/dev/event-counts").json()["events"]


def test_events_add_to_one_counter_per_kind_and_screen(client):
    crash = {**VIEW, "kind": "crash"}

    post_events(client, [VIEW, crash, {**VIEW, "count": 1000}])
    post_events(client, [VIEW] * 50)

    assert get_counts(client) == [crash, {**VIEW, "count": 1051}]


def test_events_are_counted_on_the_day_in_japan(client, execute_sql):
    post_events(client, [VIEW])

    expected_day = (datetime.now(UTC) + timedelta(hours=9)).date()
    assert execute_sql("SELECT * FROM event_counters") == [
        (expected_day, "screenView", "explore", 1)
    ]


def test_concurrent_batches_in_opposite_orders_lose_no_count(client):
    events = [{**VIEW, "screen": screen} for screen in ScreenName]

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda batch: post_events(client, batch), [events, events[::-1]] * 20))

    assert [event["count"] for event in get_counts(client)] == [40] * len(events)


@pytest.mark.parametrize(
    "body",
    [
        pytest.param({"events": [VIEW, {**VIEW, "shrineId": "kashima"}]}, id="event field"),
        pytest.param({"events": [VIEW], "deviceId": "1"}, id="batch field"),
        pytest.param({"events": [{**VIEW, "screen": "/shrines/kashima"}]}, id="unknown screen"),
        pytest.param({"events": [{**VIEW, "kind": "search"}]}, id="unknown kind"),
        pytest.param({"events": [{**VIEW, "count": 0}]}, id="count 0"),
        pytest.param({"events": [{**VIEW, "count": 1001}]}, id="count 1001"),
        pytest.param({"events": [VIEW] * 51}, id="51 events"),
        pytest.param({"events": []}, id="no events"),
    ],
)
def test_invalid_batch_is_refused_and_counts_nothing(client, body):
    assert get_error(client.post("/events", json=body)) == (422, "invalidRequest")
    assert get_counts(client) == []
