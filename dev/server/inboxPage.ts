import escapeHtml from 'escape-html';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { MailInbox, ReceivedMail } from './mailInbox';

const STYLE = `body{font:15px/1.5 system-ui;background:#f3f8fd;color:#0f172a;max-width:720px;margin:auto;padding:16px}
article{background:#fff;border:1px solid #dce8f4;border-radius:18px;padding:4px 20px;margin:12px 0}
pre{font:inherit;white-space:pre-wrap;overflow-wrap:anywhere}`;

function renderMail({ to, subject, text }: ReceivedMail): string {
  const body = escapeHtml(text).replace(/\b(https?|sumbi|exp):\/\/\S+/g, '<a href="$&">$&</a>');
  return `<article><h2>${escapeHtml(subject)}</h2><p>To: ${escapeHtml(to)}</p><pre>${body}</pre></article>`;
}

export async function startInboxPage(inbox: MailInbox, port: number): Promise<Server> {
  const server = createServer((_request, response) => {
    const articles = inbox.mails.toReversed().map(renderMail).join('') || '<p>No mail yet.</p>';
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(
      `<!doctype html><title>Sumbi inbox</title><style>${STYLE}</style><h1>Inbox</h1>${articles}`,
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
