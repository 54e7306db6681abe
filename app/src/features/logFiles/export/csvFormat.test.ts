import { LOCALES } from '@sumbi/core/contract/fields';
import { CURRENTS, DIVE_TYPES } from '@sumbi/core/dives/dive';
import { writeCsv } from '@sumbi/core/logFiles/writers/writeCsv';
import { createExportedLog } from '@sumbi/dev/tools/createExportedLog';
import { readLogContent, readLogFixture } from '@sumbi/test/support/logFileFixtures';
import { expect, test } from 'vitest';
import { activateLocale } from '../../../locales/i18n';
import { createCsvFormat } from './csvFormat';

const [{ fields: FULL_FIELDS }] = JSON.parse(readLogFixture('backup-v1.json')).dives;
const FIELDS_WITHOUT_COLUMN = {
  utcOffsetMin: null,
  siteId: null,
  buddyUserId: null,
  resortId: null,
};

test.each(LOCALES)(
  'a CSV exported in %s is imported with every column recognized',
  async (locale) => {
    await activateLocale(locale);
    const dives = DIVE_TYPES.map((diveType, index) => ({
      fields: {
        ...FULL_FIELDS,
        ...FIELDS_WITHOUT_COLUMN,
        diveType,
        current: CURRENTS[index % CURRENTS.length],
        importedNo: index + 1,
        sequenceNo: index,
      },
    }));
    const csv = await writeCsv(createExportedLog(dives), createCsvFormat('metric'));
    expect((await readLogContent(csv)).dives).toMatchObject(dives);
  },
);
