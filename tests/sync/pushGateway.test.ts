import { createSocketPushGateway } from '@/sync/pushGateway';

let sockets;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
}

function registerGateway() {
  const onUnauthorized = jest.fn();
  const apiUrl = 'https://api.example.com/';
  const gateway = createSocketPushGateway({
    apiUrl,
    getAccessToken: () => 'token',
    onUnauthorized,
  });
  gateway.register('device-1');
  setInterval(gateway.checkConnection, 100);
  return { gateway, onUnauthorized };
}

function receiveMessage(message) {
  sockets.at(-1).onmessage({ data: JSON.stringify(message) });
}

/** Closes the current socket, and returns the time until the gateway opens the next one. */
function measureReconnectDelayMs() {
  const socketCount = sockets.length;
  const startTimeMs = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  while (sockets.length === socketCount) jest.advanceTimersToNextTimer();
  return Date.now() - startTimeMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  globalThis.WebSocket = FakeWebSocket;
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('sends the access token in the first message, not in the URL', () => {
  registerGateway();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.example.com/push');
  expect(sockets[0].send).toHaveBeenCalledWith('{"accessToken":"token","deviceId":"device-1"}');
});

test('passes each message to the handler', () => {
  const { gateway } = registerGateway();
  const handleMessage = jest.fn();
  gateway.onMessage(handleMessage);

  receiveMessage({ type: 'assigned', orderId: 'order-1' });

  expect(handleMessage).toHaveBeenCalledWith({ type: 'assigned', orderId: 'order-1' });
});

test('doubles the reconnect delay up to 60 s', () => {
  registerGateway();

  const delaysMs = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

test('jitter shortens the reconnect delay by up to half', () => {
  registerGateway();
  Math.random.mockReturnValue(0);

  expect(measureReconnectDelayMs()).toBe(1000);
});

test('a message resets the reconnect delay', () => {
  registerGateway();
  measureReconnectDelayMs();

  receiveMessage({ type: 'ready' });

  expect(measureReconnectDelayMs()).toBe(2000);
});

test('replaces a socket that has been silent for 40 s', () => {
  registerGateway();
  receiveMessage({ type: 'ready' });

  jest.advanceTimersByTime(42_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a heartbeat keeps the socket connected', () => {
  const { gateway } = registerGateway();
  receiveMessage({ type: 'ready' });

  jest.advanceTimersByTime(25_000);
  receiveMessage({ type: 'heartbeat' });
  jest.advanceTimersByTime(25_000);

  expect(gateway.isConnected()).toBe(true);
});

test('reports a refused access token', () => {
  const { onUnauthorized } = registerGateway();

  sockets[0].onclose({ code: 4401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('does not reconnect after unregister', () => {
  const { gateway } = registerGateway();

  gateway.unregister();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
