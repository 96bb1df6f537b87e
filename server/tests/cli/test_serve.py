from tests.support import processes
from tests.support.builders import create_access_token
from tests.support.sockets import open_ready_socket, receive_close_code


async def test_sigterm_closes_sockets_and_exits_successfully(database, settings, driver):
    credentials = {"accessToken": await create_access_token(database, settings, driver)}
    port = processes.find_free_port()

    async with processes.start_curbline(settings, "serve", f"--port={port}") as server:
        await processes.wait_for_log_event(server, "event_listener_connected")
        await processes.wait_until_listening(port)
        async with open_ready_socket(f"ws://127.0.0.1:{port}/push", credentials) as websocket:
            server.terminate()

            assert await receive_close_code(websocket) == 1012
        assert await processes.wait_for_exit_code(server) == 0
