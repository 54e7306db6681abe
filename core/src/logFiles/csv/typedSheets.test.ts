import { readLogContent } from '@sumbi/test/support/logFileFixtures';
import { describe, expect, test } from 'vitest';

/** Reads a sheet that has `columns`, given as lists of cells by header, beside a date and a depth. */
async function readColumns(columns) {
  const cellLists = Object.values(columns);
  const rows = cellLists[0].map((_cell, index) => [
    '2024-03-15',
    '18',
    ...cellLists.map((cells) => cells[index]),
  ]);
  const lines = [['Date', 'Depth', ...Object.keys(columns)], ...rows];
  const { dives } = await readLogContent(`\ufeff${lines.join('\n')}\n`);
  return dives;
}

async function readMinutes(columns) {
  return (await readColumns(columns)).map(({ fields }) => fields.bottomMin);
}

async function readCell(header, cell) {
  const [dive] = await readColumns({ Duration: [45], [header]: [cell] });
  return dive;
}

describe('duration', () => {
  test.each([
    [{ Time: [45, 50, 40], 'Total time': [45, 95, 135] }],
    [{ 'Dive time': [45, 50, 40], 'Total dive time': ['112:15', '111:30', '110:40'] }],
    [{ Time: ['0:45', '0:50', '0:40'], 'Total time': ['0:45', '1:35', '2:15'] }],
    [
      {
        In: ['9:00', '11:00', '14:00'],
        Out: ['9:45', '11:50', '14:40'],
        'Total time': [45, 95, 135],
      },
    ],
  ])('is not the running total in %j', async (columns) => {
    expect(await readMinutes(columns)).toEqual([45, 50, 40]);
  });

  test('is the total of each dive, before its bottom time', async () => {
    const columns = { 'Bottom time': [35, 41, 30], 'Total dive time': [45, 50, 40] };
    expect(await readMinutes(columns)).toEqual([45, 50, 40]);
  });

  test('is a rising total when no other column has one', async () => {
    expect(await readMinutes({ 'Total time': [30, 45, 60] })).toEqual([30, 45, 60]);
  });

  test('is hours and minutes under a lone "Time"', async () => {
    expect(await readMinutes({ Time: ['0:45', '1:05'] })).toEqual([45, 65]);
  });

  test('is hours and minutes beside cells that say minutes', async () => {
    expect(await readMinutes({ Duration: ['45 min', '1:05'] })).toEqual([45, 65]);
  });
});

test.each(['1', 'Air/EAN50', 'EAN32 + Air', 'EAN32/50'])(
  'lists the gas %s as unreadable',
  async (gas) => {
    expect(await readCell('Nitrox', gas)).toMatchObject({
      fields: { tanks: [] },
      problems: [{ code: 'unreadable_value', field: 'o2', value: gas }],
    });
  },
);

test.each([
  ['오후 2시 반', '14:30'],
  ['9時半', '09:30'],
  ['早上6:30', '06:30'],
  ['中午11:30', '11:30'],
  ['中午12点', '12:00'],
  ['中午1点半', '13:30'],
])('reads the entry time %s as %s', async (cell, entryTime) => {
  expect((await readCell('Time in', cell)).fields.entryTime).toBe(entryTime);
});

test.each(['약 10m', '10m 이상', '10ｍ以上'])('reads the visibility %s', async (cell) => {
  expect((await readCell('Visibility', cell)).fields.visibilityM).toBe(10);
});

test('reads a year that is shortened with an apostrophe', async () => {
  const { dives } = await readLogContent("Date,Depth,Duration\nSat 3rd Aug '19,18,45\n");
  expect(dives[0].fields.date).toBe('2019-08-03');
});

test.each([
  'datetime;maxdepth_m;divetime_min;temp_min_c',
  'Date;Prof. max (m);Durée;Temp. eau',
  'Fecha;Profundidad máx.;Tiempo de fondo;Temperatura del agua',
  'Data;Profondità max;Durata;Temperatura acqua',
])('recognizes the headers %s', async (headers) => {
  const { dives } = await readLogContent(`\ufeff${headers}\n2024-03-15;18;45;22\n`);
  expect(dives[0].fields).toMatchObject({ maxDepthM: 18, bottomMin: 45, waterTempC: 22 });
});
