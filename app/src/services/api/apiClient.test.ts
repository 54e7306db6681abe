import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { HOUR_MS } from '@sumbi/core/time/calendar';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { NETWORK, SimulatedDevice } from '@sumbi/test/sync/simulatedDevice';
import { expect, test, vi } from 'vitest';

const server = await startSuiteServer();

test('concurrent calls with an expired token share one refresh', async () => {
  const device = await SimulatedDevice.create(server, await server.createMember());
  device.network = vi.fn(NETWORK.deliver);
  server.clock.advanceBy(HOUR_MS);
  await Promise.all([1, 2, 3, 4].map(() => device.client.callApi(accountEndpoints.getMe, {})));
  expect(
    device.network.mock.calls.filter(([config]) => config.url === '/auth/refresh'),
  ).toHaveLength(1);
});
