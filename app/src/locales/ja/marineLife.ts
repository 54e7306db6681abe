import type { marineLife as english } from '../en/marineLife';
import type { Translation } from '../translation';

export const marineLife: Translation<typeof english> = {};
