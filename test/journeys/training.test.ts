import { enrollMember } from '@sumbi/api/server/services/training/enrollments';
import { trainingEndpoints } from '@sumbi/core/training/endpoints';
import { randomUUID } from 'node:crypto';
import { createBookingScenario } from '../support/bookingFixtures';
import { goOffline } from '../support/browser';
import { pressButton } from '../support/controls';
import { fillPhotoField } from '../support/filePicker';
import { expect, test } from '../support/journey';
import { uploadTestImage } from '../support/mediaFixtures';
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

  await studentPage.goto('/notifications');
  await studentPage.getByText('Your progress in').click();
  await expect(studentPage.getByText('Passed')).toBeVisible();
});

test('an operator verifies a license once the guest shares it', async ({ server, openDevice }) => {
  const { diver, operator, createConfirmedBooking } = await createBookingScenario(server);
  const { id } = await createConfirmedBooking();
  const photo = await uploadTestImage(diver);
  await diver.call(trainingEndpoints.putLicense, {
    params: { id: randomUUID() },
    body: {
      agency: 'SSI',
      level: 'Rescue Diver',
      number: 'KR-1',
      issuedOn: '2024-06-15',
      photoKey: photo.key,
    },
  });
  const desk = await openDevice(`/bookings/${id}`, { member: operator });
  await expect(desk.getByText('No licenses, experience or emergency contact')).toBeVisible();

  const phone = await openDevice(`/bookings/${id}`, { member: diver });
  await pressButton(phone, 'Change what you share');
  await phone.getByRole('checkbox', { name: 'Rescue Diver' }).click();
  await pressButton(phone, 'Save');
  const sharedPhoto = desk.getByRole('button', { name: 'Card photo' }).locator('img').last();
  await expect(sharedPhoto).toHaveJSProperty('naturalWidth', 320);

  await phone.goto('/training');
  await phone.getByRole('button', { name: 'Rescue Diver' }).click();
  await expect(phone.getByText('No resort has checked it yet')).toBeVisible();
  await pressButton(desk, 'Mark as checked');
  await expect(desk.getByText('Checked by Test Divers')).toBeVisible();
  await expect(phone.getByText('Checked by Test Divers')).toBeVisible();
});
