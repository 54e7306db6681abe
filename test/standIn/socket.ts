import {
  clientFrameSchema,
  CLOSE_CODE_UNAUTHORIZED,
  type RealtimeEvent,
  type ServerFrame,
} from '@sumbi/core/contract/realtime';
import type { Store } from './store';

/** The part of WebSocket that the app uses, connected to the stand-in's events. */
export class StandInSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  private readonly store: Store;
  private userId: string | undefined;

  constructor(store: Store) {
    this.store = store;
    store.eventListeners.add(this.forwardEvent);
    void Promise.resolve().then(() => this.onopen?.());
  }

  send(data: string): void {
    const frame = clientFrameSchema.parse(JSON.parse(data));
    if (frame.type === 'ping') return this.deliverFrame({ type: 'pong' });
    this.userId = this.store.tokens.get(frame.accessToken);
    if (this.userId) this.deliverFrame({ type: 'ready' });
    else this.onclose?.({ code: CLOSE_CODE_UNAUTHORIZED });
  }

  close(): void {
    this.store.eventListeners.delete(this.forwardEvent);
  }

  private readonly forwardEvent = (userId: string, event: RealtimeEvent): void => {
    if (userId === this.userId) this.deliverFrame(event);
  };

  private deliverFrame(frame: ServerFrame): void {
    void Promise.resolve().then(() => this.onmessage?.({ data: JSON.stringify(frame) }));
  }
}
