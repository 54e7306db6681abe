import { memberSummarySchema, type MemberSummary, type User } from '@sumbi/core/accounts/user';
import type { Booking } from '@sumbi/core/bookings/booking';
import { ApiError } from '@sumbi/core/contract/errors';
import type { RealtimeEvent } from '@sumbi/core/contract/realtime';
import type { DiveProfile } from '@sumbi/core/dives/profile';
import type { DiveVersion } from '@sumbi/core/dives/sync';
import type { GuideArticle } from '@sumbi/core/guides/article';
import type { Observation } from '@sumbi/core/marineLife/observation';
import type { Species } from '@sumbi/core/marineLife/species';
import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { Message } from '@sumbi/core/messages/endpoints';
import type { Report } from '@sumbi/core/moderation/endpoints';
import type { Notification } from '@sumbi/core/notifications/endpoints';
import type { Payment } from '@sumbi/core/payments/payment';
import type { Resort } from '@sumbi/core/places/resort';
import type { Site } from '@sumbi/core/places/site';
import type { PostComment } from '@sumbi/core/posts/comment';
import type { Post } from '@sumbi/core/posts/post';
import type { Stamp } from '@sumbi/core/stamps/stamp';
import type { License } from '@sumbi/core/training/license';

export interface Account {
  id: string;
  user: User;
  password: string;
  followeeIds: Set<string>;
  blockedIds: Set<string>;
}

type ViewerPostField = 'likeCount' | 'commentCount' | 'isLiked' | 'isSaved' | 'isFollowingAuthor';

export interface StoredPost extends Omit<Post, ViewerPostField | 'author'> {
  likerIds: Set<string>;
  saverIds: Set<string>;
}

export interface StoredDive extends Omit<DiveVersion, 'editId'> {
  ownerId: string;
  editIds: string[];
  profile: DiveProfile | null;
  changeNo: number;
}

export type StoredBooking = Omit<Booking, 'today' | 'viewerRoles'>;

export interface StoredThread {
  id: string;
  /** The read position of each of the two members, by member id. */
  readSequences: Map<string, number>;
  messages: Message[];
}

/** The stand-in's whole state. Every list is newest first. */
export class Store {
  accounts: Account[] = [];
  /** Maps an access or refresh token to its member's id. */
  tokens = new Map<string, string>();
  media: (MediaRef & { ownerId: string })[] = [];
  posts: StoredPost[] = [];
  comments: PostComment[] = [];
  reports: Report[] = [];
  sites: Site[] = [];
  resorts: Resort[] = [];
  dives: StoredDive[] = [];
  stamps: Stamp[] = [];
  bookings: StoredBooking[] = [];
  threads: StoredThread[] = [];
  notifications: Notification[] = [];
  guides: GuideArticle[] = [];
  species: Species[] = [];
  observations: Observation[] = [];
  licenses: License[] = [];
  payments: Payment[] = [];
  eventListeners = new Set<(userId: string, event: RealtimeEvent) => void>();

  getMemberSummary(userId: string): MemberSummary {
    return memberSummarySchema.parse(getById(this.accounts, userId).user);
  }

  getOwnMedia(ownerId: string, key: string): MediaRef {
    const media = this.media.find((item) => item.key === key && item.ownerId === ownerId);
    if (!media) throw new ApiError('media_unavailable');
    return media;
  }

  isBlockedBetween(firstId: string | undefined, secondId: string): boolean {
    if (firstId === undefined) return false;
    return (
      getById(this.accounts, firstId).blockedIds.has(secondId) ||
      getById(this.accounts, secondId).blockedIds.has(firstId)
    );
  }

  publishEvent(userIds: string[], event: RealtimeEvent): void {
    for (const userId of userIds)
      this.eventListeners.forEach((listener) => listener(userId, event));
  }
}

export function findById<Item extends { id: string }>(
  items: Item[],
  id: string | null | undefined,
): Item | undefined {
  return items.find((item) => item.id === id);
}

export function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = findById(items, id);
  if (!item) throw new ApiError('not_found');
  return item;
}

/** Puts `item` at the head of `items`, in place of any item with its id. */
export function saveItem<Item extends { id: string }>(items: Item[], item: NoInfer<Item>): Item {
  const index = items.findIndex(({ id }) => id === item.id);
  if (index >= 0) items.splice(index, 1);
  items.unshift(item);
  return item;
}

export function getTimestamp(): string {
  return new Date().toISOString();
}
