export interface PushMessage {
  notificationId: string;
}

/** A source of system notifications. */
export interface PushGateway {
  register(token: string): Promise<void>;
  /** Returns a function that removes the handler. */
  onReceive(handler: (message: PushMessage) => void): () => void;
}
