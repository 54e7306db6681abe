import { darkColors, lightColors } from '@sumbi/app/src/config/tokens';
import { updatePreferences } from '@sumbi/app/src/stores/preferenceStore';
import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { diveEndpoints } from '@sumbi/core/dives/endpoints';
import { marineLifeEndpoints } from '@sumbi/core/marineLife/endpoints';
import { memberEndpoints } from '@sumbi/core/members/endpoints';
import { ApiError } from '@sumbi/core/contract/errors';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { openTestThread, sendTestMessage } from '../support/messageFixtures';
import { createTestPost } from '../support/postFixtures';
import { stubEndpoint } from './apiStubs';
import { enableNativeStyles } from './nativeStyles';
import { preloadRoutes, renderRoutes, startStandIn } from './renderRoutes';

jest.mock('react-native-maps', () => require('./mapsDouble'));

const TAB_NAMES = [
  'feed',
  'reels',
  'map',
  'log',
  'guides',
  'marine-life',
  'bookings',
  'messages',
  'profile',
];
preloadRoutes(TAB_NAMES.map((name) => `(tabs)/${name}`));
enableNativeStyles();

async function createActiveMember(standIn, menuOrder) {
  const member = standIn.createMember({ displayName: 'Mina', bio: 'Weekends in Jeju', menuOrder });
  const operator = standIn.createMember({ displayName: 'Joon' });
  const resortId = standIn.addResort('Seogwipo Divers', operator.id);
  await createTestPost(operator, { text: 'Twenty metres of visibility' });
  await sendTestMessage(operator, await openTestThread(operator, member), 'Boat at eight');
  await member.call(diveEndpoints.putDiveLog, {
    params: { id: randomUUID() },
    body: { date: '2024-05-01', bottomMin: 45, maxDepthM: 18, placeName: 'House reef' },
  });
  await member.call(bookingEndpoints.createBooking, {
    body: { resortId, startDate: '2099-05-01', endDate: '2099-05-02', divers: 1 },
  });
  await member.call(marineLifeEndpoints.putObservation, {
    params: { id: randomUUID() },
    body: {
      candidateLabel: 'Day octopus',
      photoKey: standIn.addImage(member.id),
      observedAt: '2024-05-01T09:30:00+09:00',
    },
  });
  return member;
}

async function expectTabContents(expectedTextsByTab) {
  for (const [tabName, expectedText] of Object.entries(expectedTextsByTab)) {
    const menu = within(await screen.findByTestId(/bottom-menu|side-rail/));
    fireEvent.press(menu.getByRole('tab', { name: new RegExp(`^${tabName}`) }));
    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  }
}

test("the default tabs show the member's data", async () => {
  const member = await createActiveMember(startStandIn(), ['feed', 'map', 'log', 'guides']);
  await renderRoutes('/', { member });
  await expectTabContents({
    Feed: 'Twenty metres of visibility',
    // Without a map key, Android shows the place list in place of the map.
    Map: Platform.select({ ios: '1 place worldwide', android: 'Seogwipo Divers' }),
    Log: 'House reef',
    Guides: 'Safety',
    Profile: 'Weekends in Jeju',
  });
});

test("the optional tabs show the member's data", async () => {
  const member = await createActiveMember(startStandIn(), [
    'reels',
    'marineLife',
    'bookings',
    'messages',
  ]);
  await renderRoutes('/', { member });
  await expectTabContents({
    Reels: 'No reels yet',
    'Marine Life': 'Day octopus',
    Bookings: 'Seogwipo Divers',
    Messages: 'Boat at eight',
  });
});

test('a refused follow rolls back and shows the reason', async () => {
  const standIn = startStandIn();
  standIn.createMember({ handle: 'freya', displayName: 'Freya' });
  let refuseFollow;
  const followStub = stubEndpoint(
    memberEndpoints.followMember,
    () => new Promise((_resolve, reject) => (refuseFollow = reject)),
  );
  await renderRoutes('/members/freya', { member: standIn.createMember() });
  fireEvent.press(await screen.findByLabelText('Follow Freya'));
  expect(screen.getByLabelText('Following Freya')).toBeOnTheScreen();

  await waitFor(() => expect(followStub).toHaveBeenCalled());
  refuseFollow(new ApiError('rate_limited'));
  expect(await screen.findByLabelText('Follow Freya')).toBeOnTheScreen();
  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
});

async function openMenuSheet() {
  startStandIn();
  await renderRoutes('/guides');
  fireEvent.press(await screen.findByRole('button', { name: 'Menu' }));
}

test('the class colours of an open sheet follow a change of theme', async () => {
  await openMenuSheet();
  expect(screen.getByLabelText('Menu')).toHaveStyle({ backgroundColor: lightColors.card });
  act(() => updatePreferences({ theme: 'dark' }));
  expect(screen.getByLabelText('Menu')).toHaveStyle({ backgroundColor: darkColors.card });
});

test('an icon button is 48 dp wide and high', async () => {
  await openMenuSheet();
  expect(screen.getByLabelText('Close')).toHaveStyle({ width: 48, height: 48 });
});

test('a control dims while it is pressed', async () => {
  await openMenuSheet();
  fireEvent(screen.getByLabelText('Close'), 'pressIn');
  expect(screen.getByLabelText('Close')).toHaveStyle({ opacity: expect.closeTo(0.6) });
});
