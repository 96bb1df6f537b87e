/** Stands in for the mail server and for Kannel, so that the server's real senders can run. */
import type { IncomingMessage, ServerResponse } from 'node:http';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerEnvelope } from 'smtp-server';

import type { CleanupStack } from '../../scripts/support/cleanup';
import { listenOnFreePort, LOOPBACK_HOST, startHttpServer } from './loopback';

const SEND_SMS_PATH = '/cgi-bin/sendsms';
const INBOX_PATH = '/inbox';

export interface ReceivedEmail {
  from: { name: string; address?: string } | undefined;
  to: string[];
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; contentType: string; contentBase64: string }[];
  /** Milliseconds since the Unix epoch. */
  receivedAt: number;
}

export interface ReceivedSms {
  from: string;
  to: string;
  text: string;
  /** Milliseconds since the Unix epoch. */
  receivedAt: number;
}

export interface Inbox {
  emails: ReceivedEmail[];
  smsMessages: ReceivedSms[];
}

export interface MessageListeners {
  onEmail?(email: ReceivedEmail): void;
  onSms?(sms: ReceivedSms): void;
}

export interface FakeMessageServer {
  smtpUrl: string;
  smsGatewayUrl: string;
  /** The argument of `fetchInbox`, which another process can call. */
  inboxUrl: string;
}

function buildReceivedEmail(mail: ParsedMail, envelope: SMTPServerEnvelope): ReceivedEmail {
  return {
    from: mail.from?.value[0],
    to: envelope.rcptTo.map((recipient) => recipient.address),
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || '',
    attachments: mail.attachments.map(({ filename = 'attachment', contentType, content }) => ({
      filename,
      contentType,
      contentBase64: content.toString('base64'),
    })),
    receivedAt: Date.now(),
  };
}

function buildReceivedSms(query: URLSearchParams): ReceivedSms {
  return {
    from: query.get('from') ?? '',
    to: query.get('to') ?? '',
    text: query.get('text') ?? '',
    receivedAt: Date.now(),
  };
}

async function startSmtpServer(
  cleanup: CleanupStack,
  onEmail: (email: ReceivedEmail) => void,
): Promise<string> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, sendReply) {
      simpleParser(stream)
        .then((mail) => onEmail(buildReceivedEmail(mail, session.envelope)))
        .then(() => sendReply(), sendReply);
    },
  });
  // A killed worker resets its connection. With no listener, that error would end this process.
  smtpServer.on('error', (error) => console.error(`[fake SMTP server] ${error.message}`));
  const port = await listenOnFreePort(smtpServer.server);
  cleanup.add(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  return `smtp://${LOOPBACK_HOST}:${port}`;
}

export async function startFakeMessageServer(
  cleanup: CleanupStack,
  listeners: MessageListeners = {},
): Promise<FakeMessageServer> {
  const inbox: Inbox = { emails: [], smsMessages: [] };

  function handleRequest(request: IncomingMessage, response: ServerResponse): void {
    const { pathname, searchParams } = new URL(`http://${LOOPBACK_HOST}${request.url}`);
    if (pathname === SEND_SMS_PATH) {
      const sms = buildReceivedSms(searchParams);
      inbox.smsMessages.push(sms);
      listeners.onSms?.(sms);
      response.writeHead(202).end('0: Accepted for delivery');
    } else if (pathname === INBOX_PATH) {
      response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(inbox));
    } else {
      response.writeHead(404).end();
    }
  }

  const httpPort = await startHttpServer(cleanup, handleRequest);
  const httpOrigin = `http://${LOOPBACK_HOST}:${httpPort}`;
  const smtpUrl = await startSmtpServer(cleanup, (email) => {
    inbox.emails.push(email);
    listeners.onEmail?.(email);
  });
  return {
    smtpUrl,
    smsGatewayUrl: `${httpOrigin}${SEND_SMS_PATH}?username=dev&password=dev`,
    inboxUrl: `${httpOrigin}${INBOX_PATH}`,
  };
}

export async function fetchInbox(inboxUrl: string): Promise<Inbox> {
  const response = await fetch(inboxUrl);
  return response.json();
}
