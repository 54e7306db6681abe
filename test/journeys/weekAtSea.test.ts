import { addDays } from '@sumbi/core/time/calendar';
import { goOffline, goOnline } from '../support/browser';
import { chooseFiles, getButton, getField } from '../support/controls';
import { listServerDives } from '../support/diveFixtures';
import { expect, test } from '../support/journey';
import { getDiveCards } from '../support/logPage';

const KOREAN_PHONE = { locale: 'ko-KR', timezoneId: 'Asia/Seoul' };
const IMPORTED_DIVE_COUNT = 600;
const DIVES_PER_DAY = 4;
const TRIP_DATES = Array.from({ length: 7 }, (_, index) => addDays('2026-03-01', index));

function buildKoreanCsv() {
  const rows = Array.from({ length: IMPORTED_DIVE_COUNT }, (_, index) => {
    const diveNo = index + 1;
    return `${diveNo},${addDays('2024-01-01', index)},오전 9:30,포인트 ${diveNo},18.5,45`;
  });
  const header = '로그 번호,날짜,입수 시각,포인트,최대 수심(m),잠수 시간(분)';
  return Buffer.from(`\ufeff${[header, ...rows].join('\r\n')}\r\n`);
}

async function importDives(page) {
  await getButton(page, '로그 가져오기').click();
  await chooseFiles(page, '파일 선택', {
    name: '로그북.csv',
    mimeType: 'text/csv',
    buffer: buildKoreanCsv(),
  });
  await getButton(page, '로그 600개 가져오기').click();
  await getButton(page, '내 로그 보기').click();
}

async function openDive(page, diveNo) {
  await getDiveCards(page)
    .filter({ hasText: `#${diveNo}` })
    .click();
  await page.getByText(`${diveNo}번째 다이빙`).waitFor();
}

async function logNextDive(page, previousDiveNo) {
  await openDive(page, previousDiveNo);
  // The toast of the previous save can still show a second button with this name.
  await getButton(page, '다음 다이빙').first().click();
  await getField(page, '최대 수심').fill('24,5');
  await getField(page, '잠수 시간').fill('52');
  await getButton(page, '저장').click();
  await page.waitForURL('/log');
}

async function editNotes(page, diveNo, notes) {
  await page.getByRole('searchbox').fill(`포인트 ${diveNo}`);
  await openDive(page, diveNo);
  const diveUrl = page.url();
  await getButton(page, '수정').click();
  await getField(page, '메모').fill(notes);
  await getButton(page, '저장').click();
  await page.waitForURL(diveUrl);
  // A cold start shows that the edit is stored on the device.
  await page.goto('/log');
}

test('a Korean diver imports 600 dives, logs a week offline and settles a conflict', async ({
  server,
  openDevice,
}) => {
  test.slow();
  const member = await server.createMember({ locale: 'ko' });
  const phone = await openDevice('about:blank', {
    ...KOREAN_PHONE,
    member,
    serviceWorkers: 'allow',
  });
  await phone.clock.install({ time: TRIP_DATES[0] });
  await phone.goto('/log');

  await test.step('import 600 dives', async () => {
    await importDives(phone);
    await expect(phone.getByLabel('로그 수: 600')).toBeVisible();
    await expect(phone.getByText('백업 완료')).toBeVisible();
  });

  await test.step('log four dives a day for a week offline', async () => {
    await goOffline(phone);
    let latestDiveNo = IMPORTED_DIVE_COUNT;
    for (const date of TRIP_DATES) {
      await phone.clock.setSystemTime(`${date}T20:00:00+09:00`);
      for (let diveIndex = 0; diveIndex < DIVES_PER_DAY; diveIndex += 1) {
        await logNextDive(phone, latestDiveNo);
        latestDiveNo += 1;
      }
    }
    await expect(phone.getByText('28개 대기 중')).toBeVisible();
  });

  const secondPhone = await openDevice('/log', { ...KOREAN_PHONE, member });
  await test.step('edit the same dive on both devices', async () => {
    await editNotes(secondPhone, 599, '조류가 셌다');
    await expect(secondPhone.getByText('백업 완료')).toBeVisible();
    await editNotes(phone, 599, '문어를 봤다');
    await expect(phone.getByText('29개 대기 중')).toBeVisible();
  });

  await test.step('reconnect and keep both notes', async () => {
    await goOnline(phone);
    await getButton(phone, '해결').click();
    await phone.getByRole('radio', { name: '둘 다 남기기' }).click();
    await getButton(phone, '선택한 내용으로 저장').click();
    await expect(phone.getByText('백업 완료')).toBeVisible();
  });

  await secondPhone.reload();
  await expect(secondPhone.getByLabel('로그 수: 628')).toBeVisible();
  const serverDives = (await listServerDives(member)).reverse();
  const tripDives = serverDives.filter(({ diveNo }) => diveNo > IMPORTED_DIVE_COUNT);
  expect(tripDives.map(({ date }) => date)).toEqual(
    TRIP_DATES.flatMap((date) => Array(DIVES_PER_DAY).fill(date)),
  );
  expect(serverDives.find(({ diveNo }) => diveNo === 599).notes).toBe('문어를 봤다\n\n조류가 셌다');
});
