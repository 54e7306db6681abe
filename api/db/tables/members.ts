import type { DefaultTimestamp } from '../columns';

export interface MemberTables {
  follows: { followerId: string; followeeId: string; createdAt: DefaultTimestamp };
  blocks: { blockerId: string; blockedId: string; createdAt: DefaultTimestamp };
  memberSearch: { userId: string; searchText: string; searchNgrams: string[] };
}
