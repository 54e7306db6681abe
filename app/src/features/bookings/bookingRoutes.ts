import type { Href } from 'expo-router';

/** The addresses that only the booking, desk and resort screens open. */
export const bookingRoutes = {
  changeRequest: (bookingId: string): Href => `/bookings/${bookingId}/change`,
  boatDive: (resortId: string, params: { date?: string }): Href => ({
    pathname: `/resorts/${resortId}/boat-dive`,
    params,
  }),
  editResort: (resortId: string): Href => `/resorts/${resortId}/edit`,
};
