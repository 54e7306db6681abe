import type { SampleContext } from '../loadSampleContent';
import { SAMPLE_RESORTS, type SampleResort } from '../resorts';

async function insertSampleResort(
  { context: { db }, members }: SampleContext,
  resort: SampleResort,
): Promise<void> {
  const { operator, currency, courses, names, ...columns } = resort;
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
}

export default async function loadSampleResorts(sample: SampleContext): Promise<void> {
  await Promise.all(SAMPLE_RESORTS.map((resort) => insertSampleResort(sample, resort)));
}
