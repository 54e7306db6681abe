import type { resorts as english } from '../en/resorts';
import type { Translation } from '../translation';

export const resorts: Translation<typeof english> = {};
