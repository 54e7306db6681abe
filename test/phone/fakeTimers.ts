/**
 * React Native's StatusBar keeps an immediate between tests. Clearing a fake one with the real
 * clearImmediate corrupts Node's counter, and Jest then never finishes the file.
 */
export function enableFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'clearImmediate'] });
}

afterEach(() => jest.useRealTimers());
