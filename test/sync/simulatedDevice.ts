import 'fake-indexeddb/auto';
import { createSession } from '@sumbi/api/server/services/accounts/sessions';
import { Logbook } from '@sumbi/app/src/features/logbook/sync/logbook';
import { syncLogbook } from '@sumbi/app/src/features/logbook/sync/syncLogbook';
import { ConnectionError, createApiClient } from '@sumbi/app/src/services/api/apiClient';
import { openDiveStorage } from '@sumbi/app/src/services/diveStorage/openDiveStorage.web';
import { diveFieldsSchema } from '@sumbi/core/dives/dive';
import axios, { AxiosError } from 'axios';
import { randomUUID } from 'node:crypto';

const sendOverHttp = axios.getAdapter('http');

/** What the network does with one request. */
export const NETWORK = {
  deliver: sendOverHttp,
  dropRequest: async () => {
    throw new AxiosError('timeout', AxiosError.ETIMEDOUT);
  },
  dropResponse: async (config) => sendOverHttp(config).then(NETWORK.dropRequest),
  respondWith: (status, data) => async (config) => ({ config, headers: {}, status, data }),
};

function buildDiveFields(fields = {}) {
  return diveFieldsSchema.parse({ date: '2026-03-01', bottomMin: 45, maxDepthM: 18, ...fields });
}

/** The app's storage, sync and API client on one device, with a controllable network and clock. */
export class SimulatedDevice {
  storageName = randomUUID();
  clockOffsetMs = 0;
  requestCount = 0;
  network = NETWORK.deliver;

  constructor(server, member) {
    this.server = server;
    this.member = member;
    const adapter = (config) => {
      this.requestCount += 1;
      return this.network(config);
    };
    this.client = createApiClient({
      http: axios.create({ baseURL: `${server.origin}/api`, adapter, proxy: false }),
      readCredentials: async () => this.credentials,
      onSessionRefreshed: async (session) => this.storeSession(session),
      onSessionEnded: async () => (this.credentials = null),
    });
  }

  static async create(server, member) {
    const device = new SimulatedDevice(server, member);
    await device.signIn();
    await device.restartApp();
    return device;
  }

  storeSession({ accessToken, refreshToken, user }) {
    this.credentials = { accessToken, refreshToken, userId: user.id };
  }

  async signIn() {
    this.storeSession(await createSession(this.server.context, this.member.id));
  }

  async restartApp() {
    // A restarted app is not a second tab, so it gets no notice of earlier changes.
    const { onExternalChange, ...storage } = await openDiveStorage(this.storageName);
    const getNow = () => new Date(Date.now() + this.clockOffsetMs);
    this.logbook = await Logbook.open({ storage, createId: randomUUID, getNow });
  }

  /** Returns false if the network interrupted the sync. */
  async syncDives() {
    try {
      await syncLogbook({
        logbook: this.logbook,
        userId: this.member.id,
        callApi: this.client.callApi,
      });
      return true;
    } catch (error) {
      if (error instanceof ConnectionError) return false;
      throw error;
    }
  }

  async addDives(count, { fields, profile } = {}) {
    const saves = Array.from({ length: count }, () => ({
      id: randomUUID(),
      fields: buildDiveFields(fields),
      profile,
    }));
    await this.logbook.saveDives(saves);
    return saves.map((save) => save.id);
  }

  editDive(id, changes) {
    return this.logbook.updateFields([id], (fields) => ({ ...fields, ...changes }));
  }

  getDive(id) {
    return this.logbook.store.getState().divesById.get(id);
  }

  listDives() {
    return this.logbook.store.getState().orderedDives;
  }

  listStoredDives() {
    return [...this.logbook.store.getState().divesById.values()];
  }
}
