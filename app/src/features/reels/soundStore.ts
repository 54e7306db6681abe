import { create } from 'zustand';

/** It is not persisted: every launch starts muted. */
export const useSoundStore = create(() => ({ isMuted: true }));

export function toggleSound(): void {
  useSoundStore.setState(({ isMuted }) => ({ isMuted: !isMuted }));
}
