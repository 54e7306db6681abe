export interface PushMessage {
  notificationId: string;
  /** True when the user pressed the system notification, false when it only arrived. */
  isOpened: boolean;
}

/** A source of system notifications. The app works without one. */
export interface PushGateway {
  /** Starts delivery to this device. `token` names the recipient: the signed-in member's id. */
  register(token: string): Promise<void>;
  /** Stops delivery and removes the notifications that are still shown. */
  unregister(): Promise<void>;
  /** Returns a function that removes the handler. */
  onReceive(handler: (message: PushMessage) => void): () => void;
}
