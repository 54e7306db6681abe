export function useDivePhotoUploads(): void {}
