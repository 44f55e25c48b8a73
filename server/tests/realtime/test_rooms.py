import asyncio

from koupe.realtime.sockets import create_socket_server, list_socket_ids


async def connect_socket(server, engine_id, *rooms):
    socket_id = await server.manager.connect(engine_id, "/")
    for room in rooms:
        await server.enter_room(socket_id, room)
    return socket_id


def test_disconnect_removes_only_that_socket_from_its_rooms():
    async def run_scenario():
        server = create_socket_server()
        first_id = await connect_socket(server, "first", "user:1", "session:1")
        second_id = await connect_socket(server, "second", "user:1")
        await server.manager.disconnect(first_id, "/")

        assert list_socket_ids(server, "user:1") == [second_id]
        assert list_socket_ids(server, "session:1") == []

    asyncio.run(run_scenario())


def test_library_room_count_is_independent_of_socket_count():
    async def run_scenario():
        server = create_socket_server()
        for index in range(3):
            await connect_socket(server, f"engine:{index}", f"user:{index}")

        assert list(server.manager.rooms["/"]) == [None]

    asyncio.run(run_scenario())
