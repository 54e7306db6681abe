// The part of expo-image-manipulator's API that the app uses. Every file decodes to 3024 × 4032.
import { randomUUID } from 'node:crypto';
import { fileSizes, Paths } from './fileSystemDouble';

function createImageRef({ width, height }) {
  return {
    width,
    height,
    release() {},
    async saveAsync() {
      const uri = `${Paths.cache}/${randomUUID()}.jpg`;
      fileSizes.set(uri, 500_000);
      return { uri, width, height };
    },
  };
}

function createContext(size) {
  return { resize: createContext, renderAsync: async () => createImageRef(size), release() {} };
}

export const ImageManipulator = {
  manipulate: (source) =>
    createContext(typeof source === 'string' ? { width: 3024, height: 4032 } : source),
};
