import { createRequiredTextSchema } from '@sumbi/core/contract/fields';
import { latitudeSchema, longitudeSchema } from '@sumbi/core/places/place';
import { parseDecimal } from '@sumbi/core/text/decimal';
import { timeZoneSchema } from '@sumbi/core/time/timeZone';
import { z } from 'zod';
import type { Database } from '../lib/database';
import { SetupError } from '../lib/settings';
import { parseOptions } from './parseOptions';

export const ADD_RESORT_USAGE =
  'add-resort --name N --lat A --lng B --time-zone Z --operator HANDLE';

const decimalSchema = z.string().transform(parseDecimal);
const optionsSchema = z.object({
  name: createRequiredTextSchema(120).describe('a name of at most 120 characters'),
  lat: decimalSchema.pipe(latitudeSchema).describe('a latitude from -90 to 90'),
  lng: decimalSchema.pipe(longitudeSchema).describe('a longitude from -180 to 180'),
  'time-zone': timeZoneSchema.describe('an IANA time zone such as Asia/Seoul'),
  operator: z.string().describe("a member's handle"),
});

function parseResortOptions(args: string[]): z.output<typeof optionsSchema> {
  const { values, positionals } = parseOptions(args, Object.keys(optionsSchema.shape));
  const problems = [
    ...positionals.map((argument) => `Unexpected argument "${argument}".`),
    ...Object.entries(optionsSchema.shape)
      .filter(([name, schema]) => !schema.safeParse(values[name]).success)
      .map(([name, schema]) => `--${name} needs ${schema.description}.`),
  ];
  if (problems.length > 0)
    throw new SetupError([...problems, `Usage: ${ADD_RESORT_USAGE}`].join('\n'));
  return optionsSchema.parse(values);
}

/** Creates a bookable resort. The last line of the result is its id. */
export async function addResort(db: Database, args: string[]): Promise<string> {
  const { operator: handle, 'time-zone': timeZone, ...values } = parseResortOptions(args);
  return db.transaction().execute(async (transaction) => {
    const operator = await transaction
      .selectFrom('users')
      .select('id')
      .where('handle', '=', handle)
      .where('deletedRequestedAt', 'is', null)
      .executeTakeFirst();
    if (!operator) throw new SetupError(`No member has the handle "${handle}".`);
    const resort = await transaction
      .insertInto('resorts')
      .values({ ...values, timeZone })
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('resortOperators')
      .values({ resortId: resort.id, userId: operator.id })
      .execute();
    return `Added ${values.name}, operated by ${handle}.\n${resort.id}`;
  });
}
