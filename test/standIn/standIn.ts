import type { Session, User } from '@sumbi/core/accounts/user';
import { buildRequestPath, type Endpoint, type RequestParts } from '@sumbi/core/contract/endpoint';
import type { PlaceSummary } from '@sumbi/core/places/place';
import type { ApiCaller } from '@sumbi/dev/server/apiCaller';
import { randomUUID } from 'node:crypto';
import { findRoute, parseRequest, type ApiRequest } from './route';
import { accountRoutes, authenticateToken, createAccount, createSession } from './routes/accounts';
import { bookingRoutes } from './routes/bookings';
import { catalogueRoutes } from './routes/catalogues';
import { diveRoutes } from './routes/dives';
import { memberRoutes } from './routes/members';
import { messageRoutes } from './routes/messages';
import { notificationRoutes } from './routes/notifications';
import { postRoutes } from './routes/posts';
import { recordRoutes } from './routes/records';
import { reportRoutes } from './routes/reports';
import { stampRoutes } from './routes/stamps';
import { getById, saveItem, Store } from './store';

const ROUTES = [
  ...accountRoutes,
  ...bookingRoutes,
  ...catalogueRoutes,
  ...diveRoutes,
  ...memberRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...postRoutes,
  ...recordRoutes,
  ...reportRoutes,
  ...stampRoutes,
];

type StandInCaller = Pick<ApiCaller, 'call'>;

export interface StandInMember extends StandInCaller {
  id: string;
  session: Session;
}

function buildPlace(kind: PlaceSummary['kind'], name: string): PlaceSummary & { timeZone: string } {
  return {
    id: randomUUID(),
    kind,
    name,
    names: {},
    lat: 33.23,
    lng: 126.57,
    region: null,
    timeZone: 'Asia/Seoul',
    areaId: null,
    difficulty: null,
    maxDepthM: null,
    isPrivate: false,
    isBookable: false,
    credit: null,
  };
}

/**
 * The API's main calls in memory, for screen tests. It takes its validation and rules from core/,
 * and contract.test.ts holds it to the real server's behaviour.
 */
export class StandIn {
  readonly store = new Store();

  canAnswer(request: ApiRequest): boolean {
    return findRoute(ROUTES, request) !== undefined;
  }

  /** Returns the response body, or throws ApiError. */
  answerRequest(request: ApiRequest): unknown {
    const route = findRoute(ROUTES, request);
    if (!route) throw new Error(`The stand-in does not implement ${request.method} ${request.url}`);
    const { store } = this;
    const { endpoint } = route;
    const isGuest = endpoint.access === 'public' && request.accessToken === undefined;
    const viewer = isGuest ? undefined : authenticateToken(store, request.accessToken);
    const result = route.handler({ ...parseRequest(endpoint, request), store, viewer });
    return endpoint.response.parse(result ?? {});
  }

  createCaller(accessToken?: string): StandInCaller {
    const call = async (endpoint: Endpoint, parts: RequestParts): Promise<unknown> => {
      const url = buildRequestPath(endpoint, parts);
      return this.answerRequest({ method: endpoint.method, url, accessToken, body: parts.body });
    };
    return { call: call as StandInCaller['call'] };
  }

  /** Adds a signed-in member with a confirmed address and a complete profile. */
  createMember(values: Partial<User> = {}): StandInMember {
    const account = createAccount(this.store, randomUUID(), {
      email: `${randomUUID()}@sumbi.test`,
      emailConfirmed: true,
      profileComplete: true,
      ...values,
    });
    const session = createSession(this.store, account);
    return { ...this.createCaller(session.accessToken), id: account.id, session };
  }

  addSite(name: string): string {
    const details = { description: null, descriptions: {}, verifiedAt: null };
    return saveItem(this.store.sites, { ...buildPlace('site', name), ...details }).id;
  }

  addResort(name: string, operatorId: string): string {
    const { id } = saveItem(this.store.resorts, {
      ...buildPlace('resort', name),
      isBookable: true,
      operatorIds: [operatorId],
      description: '',
      services: [],
      courses: [],
      languages: [],
      phone: null,
      contactEmail: null,
      website: null,
      photos: [],
      dailyCapacity: null,
    });
    const { user } = getById(this.store.accounts, operatorId);
    user.roles = ['operator'];
    user.operatedResortIds = [...user.operatedResortIds, id];
    return id;
  }

  /** Records a finished upload and returns its key. The stand-in stores no files. */
  addImage(ownerId: string): string {
    const key = randomUUID();
    const image = {
      kind: 'image',
      width: 320,
      height: 240,
      durationSec: null,
      thumbhash: null,
    } as const;
    this.store.media.push({ ...image, key, ownerId });
    return key;
  }
}
