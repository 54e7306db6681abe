import type { LinkViewer } from './useLinkViewer';

export function useLinkViewer(): LinkViewer {
  return { openLink: (url) => window.open(url, '_blank', 'noopener'), viewer: null };
}
