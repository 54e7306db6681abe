import type { compose as english } from '../en/compose';
import type { Translation } from '../translation';

export const compose: Translation<typeof english> = {};
