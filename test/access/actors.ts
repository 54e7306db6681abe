import type { MemberCaller } from '@sumbi/dev/server/apiCaller';
import { getNoonTimeZone } from '../support/bookingFixtures';
import { insertBlock } from '../support/memberFixtures';
import { insertResort } from '../support/placeFixtures';
import type { TestServer } from '../support/testServer';

/** `owner` owns the resource of a request and has blocked `blockedMember`. `operator` runs its resort. */
export const MEMBER_ROLES = [
  'owner',
  'otherMember',
  'blockedMember',
  'operator',
  'otherOperator',
  'moderator',
] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];
export type Role = MemberRole | 'guest' | 'deletingMember';

export const ALL_ROLES: Role[] = [...MEMBER_ROLES, 'guest', 'deletingMember'];

export interface Actors extends Record<Exclude<Role, 'guest'>, MemberCaller> {
  server: TestServer;
  resortId: string;
  resortTimeZone: string;
}

export async function createActors(server: TestServer): Promise<Actors> {
  const members = {
    owner: await server.createMember(),
    otherMember: await server.createMember(),
    blockedMember: await server.createMember(),
    operator: await server.createMember(),
    otherOperator: await server.createMember(),
    moderator: await server.createMember({ isModerator: true }),
    deletingMember: await server.createMember({ deletedRequestedAt: server.clock.now() }),
  };
  await insertBlock(server.db, members.owner, members.blockedMember);
  await insertResort(server.db, [members.otherOperator.id]);
  const timeZone = getNoonTimeZone(server.clock.now());
  const resortId = await insertResort(server.db, [members.operator.id], { timeZone });
  return { ...members, server, resortId, resortTimeZone: timeZone };
}

/** A role without a usable account has its request prepared with the owner's. */
export function getAccount(actors: Actors, role: Role): MemberCaller {
  return actors[role === 'guest' || role === 'deletingMember' ? 'owner' : role];
}
