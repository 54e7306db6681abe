import type { DiveFacts } from '@sumbi/core/posts/diveFacts';
import type { ContentStatus, PostMedia, PostType } from '@sumbi/core/posts/post';
import type { Generated, GeneratedAlways } from 'kysely';
import type { DefaultJson, DefaultTimestamp, Json, Timestamp } from '../columns';

export interface PostTables {
  posts: {
    id: string;
    authorId: string;
    type: PostType;
    text: Generated<string>;
    media: DefaultJson<PostMedia[]>;
    hasMedia: GeneratedAlways<boolean>;
    hasVideo: GeneratedAlways<boolean>;
    siteId: string | null;
    resortId: string | null;
    placeName: string | null;
    rating: number | null;
    diveFacts: Json<DiveFacts> | null;
    likeCount: Generated<number>;
    commentCount: Generated<number>;
    status: Generated<ContentStatus>;
    createdAt: DefaultTimestamp;
    editedAt: Timestamp | null;
  };
  postSearch: { postId: string; createdAt: Timestamp; searchText: string; searchNgrams: string[] };
  postTags: { postId: string; tag: string; label: string; createdAt: Timestamp };
  likes: { postId: string; userId: string };
  savedPosts: { postId: string; userId: string; createdAt: DefaultTimestamp };
  comments: {
    id: string;
    postId: string;
    authorId: string;
    parentId: string | null;
    threadNo: Generated<number>;
    sequenceNo: GeneratedAlways<number>;
    text: string;
    status: Generated<ContentStatus>;
    createdAt: DefaultTimestamp;
  };
}
