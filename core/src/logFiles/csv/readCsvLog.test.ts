import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import {
  getLogFixturePath,
  readLogContent,
  readLogFixture,
} from '@sumbi/test/support/logFileFixtures';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { listBuddies } from '../../dives/buddies';
import { reassignColumn } from './columnFields';

const SHEET = readLogFixture('sheet.csv');
const PLAIN_ROW = { Date: '2024-03-15', Depth: '18', Duration: '45' };

/** Reads rows that are given as objects by header. An undefined value removes the column. */
function readRows(rows, options) {
  const headers = Object.keys(rows[0]).filter((header) => rows[0][header] !== undefined);
  const lines = [headers, ...rows.map((row) => headers.map((header) => row[header]))];
  const text = lines.map((cells) => `"${cells.join('","')}"\n`).join('');
  return readLogContent(`\ufeff${text}`, options);
}

function readDates(dates, options, header = 'Date') {
  return readRows(
    dates.map((date) => ({ ...PLAIN_ROW, Date: undefined, [header]: date })),
    options,
  );
}

test.each([
  ['korean-excel.csv', '문섬', '연산호가 아름다웠다'],
  ['japanese-excel.csv', '大瀬崎', 'ウミガメを見た'],
  ['chinese-excel.csv', '蜈支洲岛', '今天看到海龟了'],
])('reads the legacy encoding and the headers of %s', async (name, placeName, notes) => {
  const { dives } = await readLogContent(readFileSync(getLogFixturePath(name)));
  expect(dives[0].fields).toMatchObject({
    date: '2024-03-15',
    entryTime: '09:30',
    maxDepthM: 18.5,
    bottomMin: 45,
    waterTempC: 16,
    placeName,
    notes,
  });
});

test.each([
  ['a title above the header', `My dives; 2024\n\n${SHEET}`],
  ['old Mac line ends', SHEET.replaceAll('\n', '\r')],
  ['a space after each comma', SHEET.replace(/,(?! )/g, ', ')],
  ['semicolons and decimal commas', SHEET.replace(/,(?! )/g, ';').replaceAll('.', ',')],
  ['UTF-16 with tabs', Buffer.from(`\ufeff${SHEET.replace(/,(?! )/g, '\t')}`, 'utf16le')],
])('reads the same dives with %s', async (_change, content) => {
  const listFields = ({ dives }) => dives.map(({ fields }) => fields);
  expect(listFields(await readLogContent(content))).toEqual(
    listFields(await readLogContent(SHEET)),
  );
});

test.each([
  [{ Date: '2024. 3. 15. (금) 오후 2:05' }, { date: '2024-03-15', entryTime: '14:05' }],
  [{ Date: '15. Mar 2024 20:27' }, { date: '2024-03-15', entryTime: '20:27' }],
  [{ Date: 'Friday, March 15th, 2024 12:10 AM' }, { date: '2024-03-15', entryTime: '00:10' }],
  [{ Date: '2024-03-15 00:00:00' }, { entryTime: null }],
  [
    { Date: '45366', Time: '0.395833333' },
    { date: '2024-03-15', entryTime: '09:30' },
  ],
  [{ Date: '令和6年3月15日' }, { date: '2024-03-15' }],
  [{ Date: undefined, 年: '24', 月: '03', 日: '11' }, { date: '2024-03-11' }],
  [{ Date: '2024-03-15 09:22:06', Time: '00:58:31' }, { entryTime: '09:22' }],
  [
    { Depth: undefined, 'Depth (avg)': '9 m', 'Depth (max, ft)': '100' },
    { avgDepthM: 9, maxDepthM: 30.48 },
  ],
  [{ 'Temp (air)': '30', 'Temp (water)': '24' }, { waterTempC: 24 }],
  [{ Depth: '１８，５' }, { maxDepthM: 18.5 }],
  [{ Depth: '35 ft  \t\t(11 m)' }, { maxDepthM: 10.668 }],
  [{ Depth: undefined, max_depth_ft: '100' }, { maxDepthM: 30.48 }],
  [{ Duration: '1h 5m' }, { bottomMin: 65 }],
  [{ Duration: '45분 30초' }, { durationSec: 2730 }],
  [{ Duration: '0:45' }, { bottomMin: 45 }],
  [{ Duration: '45:10' }, { durationSec: 2710 }],
  [{ Duration: '45:10:00' }, { durationSec: 2710 }],
  [{ Duration: '1:05:00' }, { bottomMin: 65 }],
  [{ Duration: '0.03125' }, { bottomMin: 45 }],
  [{ Duration: '12:45:00 AM' }, { bottomMin: 45 }],
  [{ Duration: undefined, 'Time in': '12:40', 'Time out': '1:25' }, { bottomMin: 45 }],
  [
    { 'Buddy 1': 'Ann', 'Buddy 2': 'Bo' },
    { buddyName: 'Ann', otherBuddies: [{ name: 'Bo' }] },
  ],
  [
    { Duration: undefined, 潜水時間: '9:45～10:32' },
    { entryTime: '09:45', bottomMin: 47 },
  ],
  [
    { Duration: undefined, 潜水时间: '9:45', 出水时间: '10:32' },
    { entryTime: '09:45', bottomMin: 47 },
  ],
  [
    { Date: undefined, 潜水时间: '2024/7/6 9:45' },
    { date: '2024-07-06', entryTime: '09:45' },
  ],
  [{ 잠수시간: '0:50' }, { entryTime: null }],
  [{ Depth: '100', 'Depth unit': 'ft' }, { maxDepthM: 30.48 }],
  [{ Duration: '2,710' }, { durationSec: 2710 }],
  [
    { Duration: undefined, Time: '45' },
    { bottomMin: 45, entryTime: null },
  ],
  [
    { Duration: undefined, Time: '105' },
    { bottomMin: 105, entryTime: null },
  ],
  [{ DiveTime: '09:30' }, { bottomMin: 45, entryTime: '09:30' }],
  [{ Duration: undefined, 'Time in': '23:40', 'Time out': '00:25' }, { bottomMin: 45 }],
  [
    { Duration: undefined, 시간: '09:30~10:15' },
    { bottomMin: 45, entryTime: '09:30' },
  ],
  [
    { Start: '200', End: '50' },
    { entryTime: null, tanks: [{ startBar: 200, endBar: 50 }] },
  ],
  [{ 'Air in (psi)': '2,900', Tank: 'AL80' }, { tanks: [{ startBar: 199.94796, sizeL: 11.1 }] }],
  [{ '開始圧(MPa)': '19.5', Gas: 'EAN32' }, { tanks: [{ startBar: 195, o2Percent: 32 }] }],
  [{ 'Air temp': '30', 'Water temp': '0' }, { waterTempC: 0 }],
  [
    { Temp: '−1,5 ℃', Viz: '10~15m' },
    { waterTempC: -1.5, visibilityM: 10 },
  ],
  [{ Location: 'Elat', Place: 'Malibu Beach' }, { placeName: 'Malibu Beach' }],
  [{ GPS: "8°30'S 115°15'E" }, { lat: -8.5, lng: 115.25 }],
  [
    { Rating: '★★★☆☆', 'Dive type': 'Night, Fun' },
    { rating: 3, diveType: 'night', tags: ['Fun'] },
  ],
])('reads %j', async (cells, expectedFields) => {
  const { dives } = await readRows([{ ...PLAIN_ROW, ...cells }]);
  expect(dives[0]).toMatchObject({ fields: expectedFields, problems: [] });
});

describe('date order', () => {
  test('is asked when the file does not settle it', async () => {
    const { dives, question } = await readDates(['01/02/2024', '03/02/2024']);
    expect(dives).toEqual([]);
    expect(question).toEqual({
      kind: 'date_order',
      row: 2,
      value: '01/02/2024',
      dates: { dmy: '2024-02-01', mdy: '2024-01-02' },
    });
  });

  test('is asked when rows contradict each other', async () => {
    const { question } = await readDates(['13/02/2024', '02/14/2024', '03/04/2024']);
    expect(question).toMatchObject({ kind: 'date_order', value: '03/04/2024' });
  });

  test('is asked when a two-digit year fits better at the start', async () => {
    const { question } = await readDates(['24.03.15', '24.03.16']);
    expect(question.dates).toEqual({ dmy: '2015-03-24', ymd: '2024-03-15' });
  });

  test.each([
    ['the answer', ['01/02/2024'], { dateOrder: 'dmy' }, 'Date'],
    ['another row, against the answer', ['01/02/2024', '13/02/2024'], { dateOrder: 'mdy' }, 'Date'],
    ['the header', ['01/02/2024'], {}, 'Date (dd/mm/yyyy)'],
    ['the language', ['24.02.01'], {}, '날짜'],
  ])('follows %s', async (_source, dates, options, header) => {
    const { dives } = await readDates(dates, options, header);
    expect(dives[0].fields.date).toBe('2024-02-01');
  });
});

describe('units', () => {
  test('reads a bare number among hours and minutes as minutes', async () => {
    const { dives } = await readRows([PLAIN_ROW, { ...PLAIN_ROW, Duration: '1:05' }]);
    expect(dives.map(({ fields }) => fields.bottomMin)).toEqual([45, 65]);
  });

  test('reads depths as feet beside Fahrenheit temperatures, and says so', async () => {
    const { dives, problems } = await readRows([{ ...PLAIN_ROW, Depth: '60', Temp: '77' }]);
    expect(dives[0].fields).toMatchObject({ maxDepthM: 18.288, waterTempC: 25 });
    expect(problems).toContainEqual({ code: 'assumed_unit', field: 'maxDepth', value: 'ft' });
  });

  test('points out unitless depths that could be feet', async () => {
    const { problems } = await readRows([{ ...PLAIN_ROW, Depth: '70' }]);
    expect(problems).toEqual([{ code: 'assumed_unit', field: 'maxDepth', value: 'm' }]);
  });

  test('points out unitless depths beside pressures in psi', async () => {
    const { problems } = await readRows([{ ...PLAIN_ROW, Depth: '35', 'Air in (psi)': '3000' }]);
    expect(problems).toEqual([{ code: 'assumed_unit', field: 'maxDepth', value: 'm' }]);
  });

  test('reads each row in the system of its "Units" cell', async () => {
    const { dives } = await readRows([
      { ...PLAIN_ROW, Depth: '30', Units: 'Imperial' },
      { ...PLAIN_ROW, Depth: '30', Units: 'Metric' },
    ]);
    expect(dives.map(({ fields }) => fields.maxDepthM)).toEqual([9.144, 30]);
  });

  test('reads depths as feet if the title says so', async () => {
    const { dives } = await readLogContent(
      'Depths in feet\nDate,Depth,Duration\n2024-03-15,30,45\n',
    );
    expect(dives[0].fields.maxDepthM).toBe(9.144);
  });

  test('takes units and names from a second header row', async () => {
    const { dives } = await readLogContent(
      'Date,Depth,,Duration\n,max,avg,sec\n2024-03-15,18,9,240\n',
    );
    expect(dives[0].fields).toMatchObject({ maxDepthM: 18, avgDepthM: 9, bottomMin: 4 });
  });
});

describe('rows', () => {
  test('takes the date of a merged cell from the row above, and says so', async () => {
    const { dives } = await readRows([
      { ...PLAIN_ROW, Site: 'A' },
      { ...PLAIN_ROW, Date: '', Site: 'B' },
    ]);
    expect(dives[1]).toMatchObject({
      fields: { date: '2024-03-15' },
      problems: [{ code: 'inherited_date', row: 3 }],
    });
  });

  test.each(['〃', '同上', '상동'])('reads the ditto mark %s as the cell above', async (mark) => {
    const { dives } = await readRows([
      { ...PLAIN_ROW, Site: '大瀬崎' },
      { ...PLAIN_ROW, Date: mark, Site: mark },
    ]);
    expect(dives[1].fields).toMatchObject({ date: '2024-03-15', placeName: '大瀬崎' });
  });

  test('points out an entry time that could be in the afternoon', async () => {
    const { dives } = await readRows([{ ...PLAIN_ROW, 'Time in': '1:10' }]);
    expect(dives[0].problems).toMatchObject([{ code: 'ambiguous_time', value: '1:10' }]);
  });

  test('keeps a dive with an unreadable value, and names the value', async () => {
    const { dives } = await readRows([{ ...PLAIN_ROW, Depth: '18abc' }]);
    expect(dives[0]).toMatchObject({
      fields: { maxDepthM: null },
      problems: [{ code: 'unreadable_value', row: 2, field: 'maxDepth', value: '18abc' }],
    });
  });

  test.each([
    ['a totals row', 'Total,36,90\n', 'skipped_row'],
    ['an unquoted decimal comma', '2024-03-16,18,5,45\n', 'misaligned_row'],
    ['a row that is cut off', '2024-03-16,1', 'misaligned_row'],
  ])('lists %s instead of importing it', async (_name, row, code) => {
    const { dives, problems } = await readLogContent(
      `Date,Depth,Duration\n2024-03-15,18,45\n${row}`,
    );
    expect(dives).toHaveLength(1);
    expect(problems).toMatchObject([{ code, row: 3 }]);
  });

  test('keeps the true order of untimed dives in a file that runs newest first', async () => {
    const { dives } = await readRows([
      { ...PLAIN_ROW, Date: '2024-03-16', Depth: '3' },
      { ...PLAIN_ROW, Depth: '2' },
      { ...PLAIN_ROW, Depth: '1' },
    ]);
    expect(dives.map(({ fields }) => [fields.sequenceNo, fields.maxDepthM])).toEqual([
      [0, 1],
      [1, 2],
      [2, 3],
    ]);
  });
});

test('asks for unrecognized columns, and reads them once assigned', async () => {
  const content = 'Päivä;Syvyys;Kesto\n2024-03-15;18,5;45\n';
  const { question, columns } = await readLogContent(content);
  expect(question).toEqual({ kind: 'missing_columns', fields: ['date', 'duration', 'maxDepth'] });
  const assignments = ['date', 'maxDepth', 'duration'].reduce(
    (current, field, index) => reassignColumn(current, index, field),
    columns,
  );
  const { dives } = await readLogContent(content, { assignments });
  expect(dives[0].fields).toMatchObject({ maxDepthM: 18.5, bottomMin: 45 });
});

test("reads Shearwater Cloud's row with its table of samples", async () => {
  const { dives } = await readLogContent(
    [
      'Dive Number,Imperial Units,Start Date,Max Depth,Max Time,Product',
      '34,True,12/13/2024 2:23:13 PM,100,2700,Teric',
      'Time (sec),Depth,Fraction O2,Current NDL,Water Temp,Tank 1 pressure (PSI),SAC',
      '0,0,0.32,0,77,3000,0',
      '10,50,0.32,99,68,AI is off,0',
    ].join('\n'),
  );
  expect(dives).toMatchObject([
    {
      fields: { entryTime: '14:23', maxDepthM: 30.48, bottomMin: 45, waterTempC: 20 },
      profile: { timeSec: [0, 10], depthM: [0, 15.24], pressureBar: [206.84, null] },
    },
  ]);
});

test.each([
  ['euc-kr', '날짜,최대수심,잠수시간,장소', '문섬'],
  ['shift_jis', '日付,最大水深,潜水時間,ポイント', '富戸'],
  ['gbk', '日期,最大深度,潜水时间,潜点', '西岛'],
  ['big5', '日期,最大深度,潛水時間,潛點', '綠島'],
])('reads a one-row sheet in %s', async (encoding, header, placeName) => {
  const bytes = createMultibyteEncoder(encoding)(`${header}\n2024-03-15,18,45,${placeName}\n`);
  expect((await readLogContent(bytes)).dives).toMatchObject([{ fields: { placeName } }]);
});

test('asks for an encoding that the file does not settle, and reads the file once chosen', async () => {
  const bytes = createMultibyteEncoder('euc-kr')(
    'Date,Depth,Duration,Site\n2024-03-15,18,45,문섬\n',
  );
  expect(await readLogContent(bytes)).toMatchObject({ dives: [], question: { kind: 'encoding' } });
  const { dives } = await readLogContent(bytes, { encoding: 'euc-kr' });
  expect(dives[0].fields.placeName).toBe('문섬');
});

const MYSSI_INDENT = `\t\t\t\t${' '.repeat(36)}`;

test.each([
  ['Mina', ['Mina'], null],
  [`${MYSSI_INDENT}Harbour Divers, Jeju`, [], 'Harbour Divers, Jeju'],
  [
    `Mina \t\tSSI Pro: Jun K. (1234) ${MYSSI_INDENT}Harbour Divers`,
    ['Mina', 'Jun K.'],
    'Harbour Divers',
  ],
])("splits MySSI's %j into buddies and resort", async (cell, expectedBuddies, expectedResort) => {
  const { dives } = await readRows([{ ...PLAIN_ROW, 'Dive Buddy / Instructor / Center': cell }]);
  expect(listBuddies(dives[0].fields).map(({ name }) => name)).toEqual(expectedBuddies);
  expect(dives[0].fields.resortName).toBe(expectedResort);
});

test("Subsurface's visibility stars are not metres when its units are in a second row", async () => {
  const { dives } = await readLogContent(
    'dive number,date,duration,maxdepth,avgdepth,airtemp,gps,visibility\n,,min,m,m,C,,\n1,2024-03-15,45,18,9,30,,4\n',
  );
  expect(dives).toMatchObject([{ fields: { maxDepthM: 18, visibilityM: null } }]);
});

test('a row without a runtime uses its bottom time', async () => {
  const { dives } = await readLogContent(
    'Date,Depth,Bottom Time (min),Runtime (min)\n2024-03-15,18,41,47\n2024-03-16,12,35,\n',
  );
  expect(dives.map(({ fields }) => fields.bottomMin)).toEqual([47, 35]);
});
