// A browser's TextDecoder has every encoding.
export {};
