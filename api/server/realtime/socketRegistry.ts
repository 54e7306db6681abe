import { CLOSE_CODE_UNAUTHORIZED, type ServerFrame } from '@sumbi/core/contract/realtime';
import type { WebSocket } from 'ws';
import type { Viewer } from '../lib/viewer';

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  socket.send(JSON.stringify(frame));
}

/** The authenticated sockets of this process, indexed by member. */
export class SocketRegistry {
  /** Maps a member's id to their sockets and the session id of each. */
  private readonly socketsByUser = new Map<string, Map<WebSocket, string>>();

  addSocket(viewer: Viewer, socket: WebSocket): void {
    const sockets = this.socketsByUser.get(viewer.id) ?? new Map<WebSocket, string>();
    this.socketsByUser.set(viewer.id, sockets.set(socket, viewer.sessionId));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.socketsByUser.delete(viewer.id);
    });
  }

  sendToUser(userId: string, frame: ServerFrame): void {
    for (const socket of this.socketsByUser.get(userId)?.keys() ?? []) sendFrame(socket, frame);
  }

  closeSession(userId: string, endedSessionId: string): void {
    for (const [socket, sessionId] of this.socketsByUser.get(userId) ?? []) {
      if (sessionId === endedSessionId) socket.close(CLOSE_CODE_UNAUTHORIZED);
    }
  }
}
