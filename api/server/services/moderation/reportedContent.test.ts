import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { createTestComment, createTestPost } from '@sumbi/test/support/postFixtures';
import { expect, test, vi } from 'vitest';
import { lockContent, setContentHidden } from './reportedContent';

const LOCK_WAIT_TIMEOUT_MS = 20_000;

const server = await startSuiteServer();

async function waitForBlockedQuery() {
  const query = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await vi.waitUntil(
    async () => (await server.context.pool.query(query)).rowCount,
    LOCK_WAIT_TIMEOUT_MS,
  );
}

test('hiding a comment while its post is being deleted does not deadlock', async () => {
  const author = await server.createMember();
  const post = await createTestPost(author);
  const target = { type: 'comment', id: (await createTestComment(author, post.id)).id };
  let deletion;
  await server.db.transaction().execute(async (transaction) => {
    await lockContent(transaction, target);
    deletion = author.call(postEndpoints.deletePost, { params: { id: post.id } });
    await waitForBlockedQuery();
    await setContentHidden(transaction, target, true);
  });
  expect(await deletion).toEqual({});
});
