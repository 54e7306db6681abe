/** The authenticated member of a request or socket. */
export interface Viewer {
  id: string;
  sessionId: string;
  isModerator: boolean;
}
