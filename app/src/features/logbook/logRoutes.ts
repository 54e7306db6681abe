import type { Href } from 'expo-router';

/** Addresses that only the log opens. */
export const logRoutes = {
  statistics: '/dives/statistics',
  trips: '/dives/trips',
  deletedDives: '/dives/deleted',
  trip: (name: string): Href => ({ pathname: '/dives/trip', params: { name } }),
  editDive: (id: string): Href => `/dives/${id}/edit`,
  conflict: (id: string): Href => `/dives/${id}/conflict`,
  nextDive: (params: { previousId: string; date?: string }): Href => ({
    pathname: '/dives/new',
    params,
  }),
  completeOffer: (offerId: string): Href => `/dives/offers/${offerId}`,
} as const;
