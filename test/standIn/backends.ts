import { createApiCaller, type ApiCaller } from '@sumbi/dev/server/apiCaller';
import { uploadTestImage } from '../support/mediaFixtures';
import { insertResort, insertSite } from '../support/placeFixtures';
import type { TestServer } from '../support/testServer';
import { StandIn } from './standIn';

type Caller = Pick<ApiCaller, 'call'>;

/** What the contract cases need of an API: callers, and the data that members cannot create. */
export interface Backend {
  createCaller(accessToken?: string): Caller;
  createMember(): Promise<Caller & { id: string }>;
  addSite(name: string): Promise<string>;
  addResort(name: string, operatorId: string): Promise<string>;
  addImage(owner: ApiCaller & { id: string }): Promise<string>;
}

export function createStandInBackend(): Backend {
  const standIn = new StandIn();
  return {
    createCaller: (accessToken) => standIn.createCaller(accessToken),
    createMember: async () => standIn.createMember(),
    addSite: async (name) => standIn.addSite(name),
    addResort: async (name, operatorId) => standIn.addResort(name, operatorId),
    addImage: async (owner) => standIn.addImage(owner.id),
  };
}

export function createServerBackend(server: TestServer): Backend {
  return {
    createCaller: (accessToken) =>
      accessToken ? createApiCaller(server.origin, () => accessToken) : server.guest,
    createMember: () => server.createMember(),
    addSite: (name) => insertSite(server.db, { name }),
    addResort: (name, operatorId) => insertResort(server.db, [operatorId], { name }),
    addImage: async (owner) => (await uploadTestImage(owner)).key,
  };
}
