import { getLogFixturePath } from '@sumbi/test/support/logFileFixtures';
import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

function runLogbook(fixtureName, ...options) {
  const npmArguments = ['run', '-s', 'logbook', '--', getLogFixturePath(fixtureName), ...options];
  return spawnSync('npm', npmArguments, { encoding: 'utf8' });
}

test('names a detected encoding on stderr', () => {
  expect(runLogbook('korean-excel.csv').stderr).toContain('decoded as euc-kr');
});

test('lists an ambiguous encoding as a problem, with an example of each choice', () => {
  const { problems } = JSON.parse(runLogbook('korean-names-only.csv').stdout);
  expect(problems[0]).toMatchObject({
    code: 'assumed_encoding',
    message: expect.stringContaining('euc-kr (문섬 김민수)'),
  });
});

test('reads a file in the encoding of --encoding', () => {
  const { dives } = JSON.parse(runLogbook('korean-names-only.csv', '--encoding', 'EUC-KR').stdout);
  expect(dives).toMatchObject([{ placeName: '문섬', buddyName: '김민수' }]);
});

test('exits with 1 and names --date-order for an ambiguous date', () => {
  expect(runLogbook('untidy-sheet.csv')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--date-order'),
  });
});
