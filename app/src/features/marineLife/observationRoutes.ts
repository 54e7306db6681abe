import type { Href } from 'expo-router';

export const observationRoutes = {
  create: (params: { diveId?: string } = {}): Href => ({ pathname: '/observations/new', params }),
  detail: (id: string): Href => `/observations/${id}`,
  edit: (id: string): Href => `/observations/${id}/edit`,
};
