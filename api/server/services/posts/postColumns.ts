import { sql, type RawBuilder } from 'kysely';
import { selectMemberSummary } from '../accounts/users';
import type { MemberIdOperand } from '../members/blockRule';

/**
 * The fields of a Post for a row aliased as `post`. Scalar subqueries cost one index lookup a row,
 * whereas the planner may turn a join or EXISTS into a scan of all of the viewer's likes.
 */
export function selectPostColumns(viewerId: MemberIdOperand): RawBuilder<unknown> {
  return sql`post.id, post.author_id AS "authorId",
    (SELECT ${selectMemberSummary('users')} FROM users WHERE id = post.author_id) AS author,
    post.type, post.text, post.media, post.site_id AS "siteId", post.resort_id AS "resortId",
    CASE
      WHEN post.site_id IS NOT NULL THEN
        (SELECT json_build_object('name', name, 'names', names) FROM sites WHERE id = post.site_id)
      WHEN post.resort_id IS NOT NULL THEN
        (SELECT json_build_object('name', name, 'names', names) FROM resorts
          WHERE id = post.resort_id)
      WHEN post.place_name IS NOT NULL THEN
        json_build_object('name', post.place_name, 'names', '{}'::json)
    END AS place,
    post.rating, post.dive_facts AS "diveFacts", post.like_count AS "likeCount",
    post.comment_count AS "commentCount", post.status, post.created_at AS "createdAt",
    post.edited_at AS "editedAt",
    (SELECT true FROM likes WHERE post_id = post.id AND user_id = ${viewerId})
      IS TRUE AS "isLiked",
    (SELECT true FROM saved_posts WHERE post_id = post.id AND user_id = ${viewerId})
      IS TRUE AS "isSaved",
    (SELECT true FROM follows WHERE follower_id = ${viewerId} AND followee_id = post.author_id)
      IS TRUE AS "isFollowingAuthor"`;
}
