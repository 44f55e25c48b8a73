"""Records socket events without a socket."""

from contextlib import contextmanager


@contextmanager
def record_events(api):
    """Yield a list that collects (name, user id) for each event of a committed transaction."""
    events, listeners = [], api.context.database.commit_listeners

    async def append_events(transaction):
        for event in transaction.events:
            events.extend((event.name, user_id) for user_id in event.user_ids)

    listeners.append(append_events)
    try:
        yield events
    finally:
        listeners.remove(append_events)
