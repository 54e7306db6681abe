import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { ApiError } from '@sumbi/core/contract/errors';
import { trainingEndpoints } from '@sumbi/core/training/endpoints';
import { stubEndpoint } from '@sumbi/test/phone/apiStubs';
import { buildUser, renderApp } from '@sumbi/test/phone/renderApp';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { useLocalSearchParams } from 'expo-router';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { BookingForm } from '../../features/bookings/form/BookingForm';
import { printHtml, shareFile } from '../../services/files/fileOutput';
import BookingScreen from './BookingScreen';
import DeskScreen from '../desk/DeskScreen';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
jest.mock('expo-router', () => ({
  router: { replace: jest.fn() },
  useLocalSearchParams: jest.fn(),
}));
jest.mock('../../hooks/useDiscardGuard', () => ({ useDiscardGuard: () => jest.fn() }));
jest.mock('../../services/files/fileOutput', () => ({
  ...jest.requireActual('../../services/files/fileOutput'),
  printHtml: jest.fn(),
  shareFile: jest.fn(),
}));

const TODAY = '2027-03-10';
const RESORT_ID = randomUUID();
const RESORT = { name: 'Test Divers', names: {}, timeZone: 'Asia/Seoul', lat: 33.2, lng: 126.6 };
const EMPTY_PAGE = { items: [], nextCursor: null };
const diver = buildUser();

function buildBooking(viewerRole: 'guest' | 'operator') {
  return {
    id: randomUUID(),
    userId: diver.id,
    guest: diver,
    walkInName: null,
    resortId: RESORT_ID,
    resort: RESORT,
    state: 'confirmed',
    code: 'K7M2QX',
    startDate: TODAY,
    endDate: TODAY,
    today: TODAY,
    divers: 2,
    note: '',
    party: [],
    pendingChange: null,
    checkedInOn: null,
    viewerRoles: [viewerRole],
  };
}

describe('the booking page', () => {
  /** Only the list answers, as when the page was never opened online. */
  async function renderBookingPage() {
    const booking = buildBooking('guest');
    useLocalSearchParams.mockReturnValue({ id: booking.id });
    stubEndpoint(bookingEndpoints.listBookings, () => ({ ...EMPTY_PAGE, items: [booking] }));
    await renderApp(<BookingScreen />, { user: diver });
  }

  it('shows the pass when the booking request gets no answer', async () => {
    await renderBookingPage();

    expect(await screen.findByText('K7M-2QX')).toBeOnTheScreen();
    expect(await screen.findByLabelText('QR code of the pass')).toBeOnTheScreen();
  });

  it('hands the calendar file to the share sheet', async () => {
    const file = { name: 'booking.ics', mimeType: 'text/calendar', content: 'BEGIN:VCALENDAR' };
    stubEndpoint(bookingEndpoints.getBookingCalendarFile, () => file);
    await renderBookingPage();

    fireEvent.press(await screen.findByText('Add to calendar'));

    await waitFor(() => expect(shareFile).toHaveBeenCalledWith(file));
  });
});

describe('the booking form', () => {
  async function renderFormWithDate() {
    const days = [{ date: TODAY, isClosed: false, remainingCapacity: null }];
    stubEndpoint(bookingEndpoints.getAvailability, () => ({ today: TODAY, days }));
    stubEndpoint(trainingEndpoints.listLicenses, () => EMPTY_PAGE);
    await renderApp(<BookingForm userId={diver.id} resort={{ id: RESORT_ID, courses: [] }} />, {
      user: diver,
    });
    const day = await screen.findByTestId(`day-${TODAY}`);
    await act(async () => fireEvent.press(day));
  }

  it('cannot be sent offline', async () => {
    await renderFormWithDate();
    expect(screen.getByLabelText('Send request')).toBeEnabled();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByLabelText('Send request')).toBeDisabled();
  });

  it('requires a phone number once the emergency contact has a name', async () => {
    const createBooking = stubEndpoint(bookingEndpoints.createBooking, () => buildBooking('guest'));
    await renderFormWithDate();

    fireEvent.changeText(screen.getByLabelText('Emergency contact’s name'), 'Jin');
    fireEvent.press(screen.getByLabelText('Send request'));

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(createBooking).not.toHaveBeenCalled();
  });

  it('says so when the server stored a different version of the request', async () => {
    const storedBooking = { ...buildBooking('guest'), state: 'requested', divers: 3 };
    stubEndpoint(bookingEndpoints.createBooking, () => storedBooking);
    await renderFormWithDate();
    fireEvent.press(screen.getByLabelText('Send request'));
    expect(await screen.findByText(/had already reached the resort/)).toBeOnTheScreen();
  });
});

describe('the front desk', () => {
  const booking = buildBooking('operator');

  async function renderDesk(bookings = [booking]) {
    const board = {
      resortId: RESORT_ID,
      resort: RESORT,
      date: TODAY,
      today: TODAY,
      dailyCapacity: 10,
      bookings,
      boatDives: [],
    };
    useLocalSearchParams.mockReturnValue({ id: RESORT_ID });
    stubEndpoint(bookingEndpoints.getBoard, () => board);
    await renderApp(<DeskScreen />, { user: buildUser({ operatedResortIds: [RESORT_ID] }) });
    await screen.findByText('Arriving');
  }

  async function openScanner(permission: { granted: boolean; canAskAgain: boolean }) {
    const requestPermission = jest.fn();
    useCameraPermissions.mockReturnValue([permission, requestPermission, jest.fn()]);
    await renderDesk();
    fireEvent.press(screen.getByLabelText('Scan pass'));
    return requestPermission;
  }

  it('checks in once while a pass stays in view', async () => {
    const checkInByCode = stubEndpoint(bookingEndpoints.checkInByCode, () => booking);
    await openScanner({ granted: true, canAskAgain: true });
    const camera = await screen.findByTestId('pass-camera');

    fireEvent(camera, 'barcodeScanned', { data: 'SUMBI:K7M2QX' });
    fireEvent(camera, 'barcodeScanned', { data: 'SUMBI:K7M2QX' });

    expect(await screen.findByText('Mina is checked in · 2 divers')).toBeOnTheScreen();
    expect(checkInByCode.mock.calls).toMatchObject([[{ body: { code: 'K7M2QX' } }]]);
  });

  it('explains the camera before it asks for permission', async () => {
    const requestPermission = await openScanner({ granted: false, canAskAgain: true });
    expect(requestPermission).not.toHaveBeenCalled();

    fireEvent.press(await screen.findByText('Use the camera'));

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('links to the system settings after the camera was denied', async () => {
    await openScanner({ granted: false, canAskAgain: false });

    fireEvent.press(await screen.findByText('Open settings'));

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('says so when another clerk acted first', async () => {
    stubEndpoint(bookingEndpoints.checkInBooking, () => {
      throw new ApiError('booking_state_changed');
    });
    await renderDesk();

    fireEvent.press(screen.getByLabelText('Check in: Mina'));

    expect(await screen.findByText(/Someone has just changed this booking/)).toBeOnTheScreen();
  });

  it('folds the requests after the first three', async () => {
    const requests = Array.from({ length: 4 }, () => ({
      ...buildBooking('operator'),
      state: 'requested',
    }));
    await renderDesk(requests);
    expect(screen.getAllByTestId('guest-row')).toHaveLength(3);
    fireEvent.press(screen.getByLabelText('Show all 4'));
    expect(screen.getAllByTestId('guest-row')).toHaveLength(4);
  });

  it('hands the manifest to the print dialog', async () => {
    await renderDesk();

    fireEvent.press(screen.getByLabelText('Desk tools'));
    fireEvent.press(await screen.findByText('Print manifest'));

    await waitFor(() =>
      expect(printHtml).toHaveBeenCalledWith(
        expect.stringContaining('<td>K7M-2QX</td><td>Mina</td>'),
      ),
    );
  });
});
