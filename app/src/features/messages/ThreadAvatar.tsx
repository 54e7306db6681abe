import type { Thread } from '@sumbi/core/messages/endpoints';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { Avatar } from '../../components/media/Avatar';

export function ThreadAvatar({ thread, size }: { thread: Thread; size: number }): ReactElement {
  if (thread.peer) return <Avatar member={thread.peer} size={size} />;
  return <IconTile icon="storefront-outline" tone="resort" size={size} />;
}
