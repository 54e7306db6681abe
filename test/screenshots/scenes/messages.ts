import { messageEndpoints } from '@sumbi/core/messages/endpoints';
import type { SampleContext } from '@sumbi/dev/sample/loadSampleContent';
import { openTestThread } from '../../support/messageFixtures';
import type { Scene } from '../scene';

async function getBookingThreadPath({ members }: SampleContext): Promise<string> {
  const { items } = await members.operator.call(messageEndpoints.listThreads, { query: {} });
  return `/threads/${items[0]?.id}`;
}

export default [
  { name: 'notifications', viewer: 'diver', path: '/notifications' },
  { name: 'notifications-empty', viewer: 'newcomer', path: '/notifications' },
  { name: 'threads', viewer: 'diver', path: '/messages' },
  { name: 'threads-empty', viewer: 'newcomer', path: '/messages' },
  {
    name: 'new-message',
    viewer: 'diver',
    path: '/messages',
    prepare: (page, t) => page.getByRole('button', { name: t('messages:list.newMessage') }).click(),
  },
  {
    name: 'thread',
    viewer: 'freya',
    path: '/messages',
    async prepare(page) {
      await page.getByRole('button', { name: 'Mina Park' }).click();
      await page.getByTestId('message').first().waitFor();
    },
  },
  {
    name: 'thread-empty',
    viewer: 'diver',
    path: async ({ members }) => `/threads/${await openTestThread(members.diver, members.umi)}`,
  },
  {
    name: 'booking-thread-report',
    viewer: 'diver',
    path: getBookingThreadPath,
    async prepare(page, t) {
      await page.getByRole('button', { name: t('messages:menu.title') }).click();
      await page.getByRole('button', { name: t('messages:menu.reportMessage') }).click();
    },
  },
] satisfies Scene[];
