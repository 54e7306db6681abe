import type { Database } from '@sumbi/api/server/lib/database';
import { attachMedia } from '@sumbi/api/server/services/media/attachments';
import type { MemberCaller } from '../../server/apiCaller';
import type { SampleContext } from '../loadSampleContent';
import { uploadSamplePicture } from '../pictures';
import { SAMPLE_RESORTS, type SampleResort } from '../resorts';

const PHOTO_SUBJECTS = ['coral', 'school', 'turtle'] as const;

async function addResortPhotos(
  db: Database,
  operator: MemberCaller,
  { id, photoCount }: SampleResort,
): Promise<void> {
  const uploads = await Promise.all(
    PHOTO_SUBJECTS.slice(0, photoCount).map((subject) =>
      uploadSamplePicture(operator, `${id}-${subject}`, { subject, aspect: 1.5 }),
    ),
  );
  const photos = await attachMedia(db, {
    ownerId: operator.id,
    keys: uploads.map((photo) => photo.key),
    target: { type: 'resort', id },
  });
  await db
    .updateTable('resorts')
    .set({ photos: JSON.stringify(photos) })
    .where('id', '=', id)
    .execute();
}

async function insertSampleResort(
  { context: { db }, members }: SampleContext,
  resort: SampleResort,
): Promise<void> {
  const { operator, currency, courses, names, photoCount, ...columns } = resort;
  const resortId = resort.id;
  await db
    .insertInto('resorts')
    .values({ ...columns, name: names.en, names: JSON.stringify(names) })
    .execute();
  if (!operator) return;
  await db
    .insertInto('resortOperators')
    .values({ resortId, userId: members[operator].id })
    .execute();
  await db
    .insertInto('courses')
    .values(
      courses.map(([name, agency, priceMinor]) => ({
        resortId,
        name,
        agency,
        priceMinor,
        currency,
      })),
    )
    .execute();
  await addResortPhotos(db, members[operator], resort);
}

export default async function loadSampleResorts(sample: SampleContext): Promise<void> {
  await Promise.all(SAMPLE_RESORTS.map((resort) => insertSampleResort(sample, resort)));
}
