import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { Message } from '@sumbi/core/messages/endpoints';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json, Timestamp } from '../columns';

export interface MessageTables {
  threads: {
    id: Generated<string>;
    firstMemberId: string;
    secondMemberId: string | null;
    bookingId: string | null;
  };
  inboxEntries: {
    threadId: string;
    userId: string | null;
    resortId: string | null;
    inboxId: GeneratedAlways<string>;
    peerId: string | null;
    lastSequence: Generated<number>;
    readSequence: Generated<number>;
    lastMessageAt: Timestamp | null;
  };
  messages: {
    id: string;
    threadId: string;
    sequence: number;
    senderId: string;
    text: string;
    photo: Json<MediaRef> | null;
    status: Generated<Message['status']>;
    createdAt: Timestamp;
  };
}
