import { z } from 'zod';
import { memberSummarySchema } from '../accounts/user';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../contract/fields';
import { mediaKeySchema, mediaRefSchema, type MediaKind } from '../media/mediaRef';
import { namedPlaceSchema } from '../places/place';
import { diveFactsSchema } from './diveFacts';

export const POST_TYPES = ['photo', 'video', 'review', 'story'] as const;
export const postTypeSchema = z.enum(POST_TYPES);
export type PostType = z.infer<typeof postTypeSchema>;

export const MAX_POST_LENGTH = 2000;
export const MAX_POST_MEDIA = 10;
const MAX_ALT_TEXT_LENGTH = 300;

export const contentStatusSchema = z.enum(['active', 'hidden']);
export type ContentStatus = z.infer<typeof contentStatusSchema>;

/** What an author writes. An edit sends the fields that change. */
export const postContentSchema = z.object({
  type: postTypeSchema,
  text: createTextSchema(MAX_POST_LENGTH),
  mediaKeys: z.array(mediaKeySchema).max(MAX_POST_MEDIA),
  /** In the order of `mediaKeys`. */
  altTexts: z.array(createTextSchema(MAX_ALT_TEXT_LENGTH)).max(MAX_POST_MEDIA),
  siteId: idSchema.nullable(),
  resortId: idSchema.nullable(),
  /** A place outside the catalogue. It is ignored beside `siteId` or `resortId`. */
  placeName: createRequiredTextSchema(200).nullable(),
  rating: z.int().min(1).max(5).nullable(),
  diveFacts: diveFactsSchema.nullable(),
});
export type PostContent = z.output<typeof postContentSchema>;

export const newPostSchema = postContentSchema
  .partial()
  .extend({ id: idSchema, type: postTypeSchema });
export type NewPost = z.output<typeof newPostSchema>;

const postMediaSchema = mediaRefSchema.extend({ alt: z.string() });
export type PostMedia = z.infer<typeof postMediaSchema>;

export const postSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  author: memberSummarySchema,
  type: postTypeSchema,
  text: z.string(),
  media: z.array(postMediaSchema),
  siteId: idSchema.nullable(),
  resortId: idSchema.nullable(),
  /** Names the site or resort. A private site has only this name, with neither id. */
  place: namedPlaceSchema.nullable(),
  rating: z.int().nullable(),
  diveFacts: diveFactsSchema.nullable(),
  likeCount: z.int(),
  commentCount: z.int(),
  status: contentStatusSchema,
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
  isLiked: z.boolean(),
  isSaved: z.boolean(),
  isFollowingAuthor: z.boolean(),
});
export type Post = z.output<typeof postSchema>;

export type PostViolations = Partial<Record<'mediaKeys' | 'text' | 'siteId' | 'rating', string>>;

/** Checks the rules that depend on a post's type, and returns a reason code for each bad field. */
export function findPostViolations(
  { type, text, siteId, resortId, rating, diveFacts }: Omit<PostContent, 'mediaKeys'>,
  mediaKinds: MediaKind[],
): PostViolations {
  const violations: PostViolations = {};
  if (type === 'review' && rating === null) violations.rating = 'rating_required';
  if (type === 'review' && !siteId && !resortId) violations.siteId = 'review_place_required';
  if (siteId && resortId) violations.siteId = 'one_place_only';
  if (type === 'photo' && mediaKinds.length === 0) violations.mediaKeys = 'post_photo_required';
  if (type === 'video' && !mediaKinds.includes('video')) {
    violations.mediaKeys = 'post_video_required';
  }
  if (type === 'story' && text.trim() === '' && !diveFacts) {
    violations.text = 'story_text_required';
  }
  return violations;
}
