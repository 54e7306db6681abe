import type { ErrorCatalog } from '../contract/errorCatalog';

export const trainingErrors = {
  own_license: { status: 403, message: 'An operator cannot verify their own license.' },
  license_changed: { status: 409, message: 'revision is not the current revision of the license.' },
  too_many_licenses: { status: 422, message: 'A member can have at most 100 licenses.' },
} satisfies ErrorCatalog;
