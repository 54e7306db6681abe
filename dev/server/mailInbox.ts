import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export interface MailInbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: ReceivedMail[];
  /** While true, connections are refused as in an outage. */
  isUnavailable: boolean;
  stop(): Promise<void>;
}

/** An SMTP server on loopback that keeps what it receives in memory. */
export async function startMailInbox(): Promise<MailInbox> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, callback) =>
      callback(inbox.isUnavailable ? new Error('Inbox is unavailable') : undefined),
    onData(stream, session, callback) {
      buffer(stream)
        .then((rawMail) => PostalMime.parse(rawMail))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of session.envelope.rcptTo)
            inbox.mails.push({ to: address, subject, text });
          callback();
        }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  // A client that disconnects mid-message must not terminate the process.
  smtpServer.on('error', () => undefined);
  const inbox: MailInbox = {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails: [],
    isUnavailable: false,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
  return inbox;
}
