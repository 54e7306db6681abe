import type { Href } from 'expo-router';

export const trainingRoutes = {
  courses: '/training?tab=courses',
  editLicense: (id: string): Href => `/licenses/${id}/edit`,
} as const;
