import type { BookingState } from './stateMachine';

/** Omits 0, 1, I, L and O, which are easy to confuse. */
export const PASS_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const PASS_CODE_LENGTH = 6;

const QR_PREFIX = 'SUMBI:';
const PASS_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${PASS_CODE_LENGTH}}$`);

export function hasPass({ state }: { state: BookingState }): boolean {
  return state === 'confirmed' || state === 'checked_in';
}

export function buildPassQrText(code: string): string {
  return `${QR_PREFIX}${code}`;
}

/** Splits the code into two groups for reading aloud. */
export function formatPassCode(code: string): string {
  return `${code.slice(0, PASS_CODE_LENGTH / 2)}-${code.slice(PASS_CODE_LENGTH / 2)}`;
}

/** Extracts the code from typed or scanned `text`. Returns null when it holds no code. */
export function parsePassCode(text: string): string | null {
  const code = text.normalize('NFKC').toUpperCase().replace(QR_PREFIX, '').replace(/[\s-]/g, '');
  return PASS_CODE_PATTERN.test(code) ? code : null;
}
