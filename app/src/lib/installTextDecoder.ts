import { TextDecoder } from '@exodus/bytes/encoding.js';

// Expo's TextDecoder knows only UTF-8, and reading a CSV needs the encodings that Excel writes.
Object.assign(globalThis, { TextDecoder });
