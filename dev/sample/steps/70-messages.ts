import { markThreadRead } from '@sumbi/api/server/services/messages/readMessages';
import { sendMessage } from '@sumbi/api/server/services/messages/sendMessage';
import { openBookingThread, openDirectThread } from '@sumbi/api/server/services/messages/threads';
import { MINUTE_MS } from '@sumbi/core/time/calendar';
import { randomUUID } from 'node:crypto';
import type { SubjectName } from '../illustration/subjects';
import type { SampleContext } from '../loadSampleContent';
import type { SampleHandle } from '../members';
import { uploadSamplePicture } from '../pictures';
import { SAMPLE_RESORT_IDS } from '../places';

type SampleMessage = [sender: SampleHandle, minutesAgo: number, text: string, photo?: SubjectName];

const DIVER_CONVERSATIONS: { peer: SampleHandle; isRead: boolean; messages: SampleMessage[] }[] = [
  {
    peer: 'marco',
    isRead: true,
    messages: [
      ['diver', 5800, 'Are the sardines still right off Panagsama in February?'],
      ['marco', 5700, 'All year! Come at 6:30, before the boats.'],
    ],
  },
  {
    peer: 'haneul',
    isRead: true,
    messages: [
      ['haneul', 2900, '이번 주말에 문섬 가세요? 수온 16도래요.'],
      ['diver', 2880, '네, 드라이슈트 챙길게요!'],
    ],
  },
  {
    peer: 'freya',
    isRead: false,
    messages: [
      ['freya', 1500, 'Are you diving Munseom on Saturday?'],
      ['diver', 1490, 'Yes, the morning boat. Two dives.'],
      ['diver', 1489, 'I still need a buddy, if you’re free'],
      ['freya', 42, 'Count me in. Look who lives at 14 m on the north wall', 'octopus'],
      ['freya', 41, 'I’ll show you the den 🐙'],
    ],
  },
];

const BOOKING_MESSAGES: SampleMessage[] = [
  ['diver', 400, 'Hello! Could I have nitrox 32 for both dives?'],
  ['operator', 380, 'Of course. Please bring your nitrox card. We meet at the harbour at 8:00.'],
  ['diver', 200, 'Will do. Is there parking near the shop?'],
];

async function sendSampleMessages(
  { context, members }: SampleContext,
  threadId: string,
  messages: SampleMessage[],
): Promise<void> {
  for (const [handle, minutesAgo, text, subject] of messages) {
    const sender = members[handle];
    const photo = subject && (await uploadSamplePicture(sender, text, { subject, aspect: 4 / 3 }));
    const clock = { now: () => new Date(context.clock.now().getTime() - minutesAgo * MINUTE_MS) };
    const input = { id: randomUUID(), text, photoKey: photo?.key ?? null };
    await sendMessage({ ...context, clock }, sender.id, threadId, input);
  }
}

export default async function addMessages(sample: SampleContext): Promise<void> {
  const { db } = sample.context;
  const diverId = sample.members.diver.id;
  for (const { peer, isRead, messages } of DIVER_CONVERSATIONS) {
    const thread = await openDirectThread(db, diverId, sample.members[peer].id);
    await sendSampleMessages(sample, thread.id, messages);
    if (isRead) await markThreadRead(db, diverId, thread.id);
  }
  const latestBooking = await db
    .selectFrom('bookings')
    .select('id')
    .where((eb) => eb.and({ userId: diverId, resortId: SAMPLE_RESORT_IDS.jeju }))
    .orderBy('startDate', 'desc')
    .executeTakeFirst();
  if (!latestBooking) return;
  const thread = await openBookingThread(db, diverId, latestBooking.id);
  await sendSampleMessages(sample, thread.id, BOOKING_MESSAGES);
}
