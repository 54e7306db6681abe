import type { stamps as english } from '../en/stamps';
import type { Translation } from '../translation';

export const stamps: Translation<typeof english> = {};
