import type { ErrorCatalog } from '../contract/errorCatalog';

export const mediaErrors = {
  media_unavailable: {
    status: 422,
    message: 'A media key is unknown, not uploaded, of the wrong kind or attached elsewhere.',
  },
} satisfies ErrorCatalog;
