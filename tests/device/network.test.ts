import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import axios from 'axios';

import { createExpoNetwork } from '@/device/network';

import { createFakePhone } from '../../dev/standIns/fakePhone';
import { advanceTime, createTestServer, flushPromises } from '../support/testApp';

function emitLinkState(state) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener(state as NetInfoState);
  return flushPromises();
}

async function startNetwork() {
  const phone = createFakePhone();
  const server = createTestServer();
  axios.defaults.adapter = server.httpAdapter;
  const network = createExpoNetwork('https://api.example.com', phone.appLifecycle);
  const changes: boolean[] = [];
  network.subscribe((isOnline) => changes.push(isOnline));
  await emitLinkState({ isConnected: true });
  return { changes, network, phone, server };
}

test('a lost link is offline before the probe ends', async () => {
  const { network, server } = await startNetwork();
  server.setMode('lostRequest');

  await emitLinkState({ isConnected: false });

  expect(network.isOnline()).toBe(false);
});

test('a reachable server is online although the OS finds no internet', async () => {
  const { network } = await startNetwork();

  await emitLinkState({ isConnected: true, isInternetReachable: false });

  expect(network.isOnline()).toBe(true);
});

test('a captive portal is offline', async () => {
  const { network, server } = await startNetwork();
  server.setMode('captivePortal');

  await emitLinkState({ isConnected: true });

  expect(network.isOnline()).toBe(false);
});

test('a dead zone and its end are each reported once, with no link event', async () => {
  const { changes, server } = await startNetwork();

  server.setMode('offline');
  await advanceTime(120_000);
  server.setMode('online');
  await advanceTime(5000);

  expect(changes).toEqual([false, true]);
});

test('entering the foreground ends a stale offline state with no timer or link event', async () => {
  const { changes, phone, server } = await startNetwork();
  phone.setState({ isForeground: false });
  server.setModeOnce('offline', 'HEAD /health');
  await emitLinkState({ isConnected: false });

  phone.setState({ isForeground: true });
  await flushPromises();

  expect(changes).toEqual([false, true]);
});

test('the timeout of a probe from the previous link is ignored', async () => {
  const { changes, network, server } = await startNetwork();
  server.setModeOnce('lostRequest', 'HEAD /health');
  network.probeServer();
  await flushPromises();

  await emitLinkState({ isConnected: true });
  await advanceTime(15_000);

  expect(changes).toEqual([]);
});

test('repeated probeServer calls share one probe', async () => {
  const { network, server } = await startNetwork();
  server.setMode('lostRequest');

  network.probeServer();
  await advanceTime(10_000);
  network.probeServer();
  await advanceTime(5000);

  expect(network.isOnline()).toBe(false);
  expect(server.listRequests()).toHaveLength(2);
});

test('NetInfo sends no probe to a third party', async () => {
  await startNetwork();

  const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(reachabilityShouldRun?.()).toBe(false);
});
