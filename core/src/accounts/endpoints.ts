import { z } from 'zod';
import { defineEndpoint } from '../contract/endpoint';
import { profileSchema } from './profile';
import { preferencesSchema, sessionSchema, userSchema } from './user';

export const userUpdateSchema = profileSchema.extend(preferencesSchema.shape).partial();
export type UserUpdate = z.output<typeof userUpdateSchema>;

export const accountEndpoints = {
  refreshSession: defineEndpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Rotates the refresh token. Repeating a call whose response was lost is safe.',
    access: 'public',
    body: z.object({ refreshToken: z.string().max(200) }),
    response: sessionSchema,
  }),
  getMe: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in member.',
    access: 'member',
    response: userSchema,
  }),
  updateMe: defineEndpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Changes profile fields and preferences.',
    access: 'member',
    body: userUpdateSchema,
    response: userSchema,
  }),
};
