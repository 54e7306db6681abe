import { enrollMember } from '@sumbi/api/server/services/training/enrollments';
import { randomUUID } from 'node:crypto';
import { goOffline } from '../support/browser';
import { fillPhotoField } from '../support/filePicker';
import { expect, test } from '../support/journey';
import { insertResort } from '../support/placeFixtures';
import { waitForPersistedQuery } from '../support/queryCache';

test('a new license and its photo open offline after a restart', async ({ server, openDevice }) => {
  const page = await openDevice('/training', {
    member: await server.createMember(),
    serviceWorkers: 'allow',
  });
  await page.getByRole('button', { name: 'Add a license' }).click();
  await page.getByRole('button', { name: 'SSI', exact: true }).click();
  await page.getByLabel('Level').fill('Rescue Diver');
  await page.getByLabel('Card number').fill('KR-204871');
  await page.getByLabel('Issue date').fill('2024-06-15');
  await fillPhotoField(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Rescue Diver' }).click();
  const photo = page.getByRole('button', { name: 'Card photo' }).locator('img').last();
  await expect(photo).toHaveJSProperty('naturalWidth', 320);

  await waitForPersistedQuery(page, 'KR-204871');
  await goOffline(page);
  await page.reload();
  await expect(page.getByText('KR-204871')).toBeVisible();
  await expect(photo).toHaveJSProperty('naturalWidth', 320);
});

test('a student sees the course state that the operator sets', async ({ server, openDevice }) => {
  const [student, operator] = [await server.createMember(), await server.createMember()];
  const resortId = await insertResort(server.db, [operator.id]);
  const course = {
    id: randomUUID(),
    resortId,
    name: 'Nitrox',
    agency: 'SSI',
    priceMinor: 1,
    currency: 'KRW',
  };
  await server.db.insertInto('courses').values(course).execute();
  await enrollMember(server.db, {
    userId: student.id,
    courseId: course.id,
    resortId,
    bookingId: randomUUID(),
  });
  const studentPage = await openDevice('/training?tab=courses', { member: student });
  await expect(studentPage.getByText('Enrolled')).toBeVisible();

  const operatorPage = await openDevice('/training', { member: operator });
  await operatorPage.getByRole('tab', { name: 'Students' }).click();
  await operatorPage.getByRole('radio', { name: 'Passed' }).click();
  await expect(studentPage.getByText('Passed')).toBeVisible();
});
