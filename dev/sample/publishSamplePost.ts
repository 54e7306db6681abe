import type { Database } from '@sumbi/api/server/lib/database';
import { resampleProfile, type DiveFacts } from '@sumbi/core/posts/diveFacts';
import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { sql, type RawBuilder } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { SampleContext } from './loadSampleContent';
import { getSampleSite, SAMPLE_RESORT_IDS } from './places';
import type { SamplePost } from './posts';
import { createSeededRandom } from './seededRandom';

/** A multilevel dive with a safety stop, as fractions of the maximum depth. */
const PROFILE_SHAPE = [
  0, 0.55, 0.93, 1, 0.96, 0.98, 0.9, 0.92, 0.8, 0.68, 0.66, 0.58, 0.6, 0.5, 0.38, 0.2, 0.18, 0.18,
  0,
];

function buildDiveFacts({ dive, hasProfile }: SamplePost): Partial<DiveFacts> | undefined {
  if (!dive || !hasProfile) return dive;
  const profileDepthsM = resampleProfile({
    timeSec: [...PROFILE_SHAPE.keys()],
    depthM: PROFILE_SHAPE.map((fraction) => fraction * dive.maxDepthM),
    tempC: null,
    pressureBar: null,
  });
  return { ...dive, profileDepthsM };
}

async function createPost(
  { context, members }: SampleContext,
  sample: SamplePost,
  mediaKeys: string[],
): Promise<string> {
  const { type, text, siteSlug, resort, rating } = sample;
  const author = members[sample.author];
  const post = await author.call(postEndpoints.createPost, {
    body: {
      id: randomUUID(),
      type,
      text,
      rating,
      mediaKeys,
      siteId: siteSlug && (await getSampleSite(context.db, siteSlug)).id,
      resortId: resort && SAMPLE_RESORT_IDS[resort],
      diveFacts: buildDiveFacts(sample),
    },
  });
  return post.id;
}

async function addReactions(
  { members }: SampleContext,
  sample: SamplePost,
  id: string,
): Promise<void> {
  const random = createSeededRandom(sample.text);
  const likeProbability = sample.subjects ? 0.5 : 0.25;
  for (const member of Object.values(members)) {
    if (member.handle === sample.author || random.nextFraction() >= likeProbability) continue;
    await member.call(postEndpoints.likePost, { params: { id } });
  }
  for (const thread of sample.threads ?? []) {
    let parentId: string | undefined;
    for (const [handle, text] of thread) {
      const body = { id: randomUUID(), text, parentId };
      await members[handle].call(postEndpoints.createComment, { params: { id }, body });
      parentId = body.id;
    }
  }
}

/** Moves a post into the past, and its comments and notifications a little less far. */
async function backdatePost(db: Database, postId: string, ageMs: number): Promise<void> {
  const subtractAge = (share: number): { createdAt: RawBuilder<string> } => ({
    createdAt: sql`created_at - ${ageMs * share} * interval '1 millisecond'`,
  });
  await db.updateTable('posts').set(subtractAge(1)).where('id', '=', postId).execute();
  await db.updateTable('postSearch').set(subtractAge(1)).where('postId', '=', postId).execute();
  await db.updateTable('postTags').set(subtractAge(1)).where('postId', '=', postId).execute();
  await db.updateTable('comments').set(subtractAge(0.6)).where('postId', '=', postId).execute();
  await db.updateTable('notifications').set(subtractAge(0.6)).where('refId', '=', postId).execute();
}

/** Publishes `post` with likes and comments, dated `ageMs` ago, and returns its id. */
export async function publishSamplePost(
  sample: SampleContext,
  post: SamplePost,
  { ageMs, mediaKeys }: { ageMs: number; mediaKeys: string[] },
): Promise<string> {
  const id = await createPost(sample, post, mediaKeys);
  await addReactions(sample, post, id);
  await backdatePost(sample.context.db, id, ageMs);
  return id;
}
