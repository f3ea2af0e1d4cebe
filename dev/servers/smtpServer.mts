import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

/** Starts an SMTP server that accepts every mail, and returns its address. */
export async function startSmtpServer(onMail: (mail: ReceivedMail) => void): Promise<string> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, finish) {
      const to = envelope.rcptTo.map(recipient => recipient.address).join();
      simpleParser(stream)
        .then(({ subject = '', text = '' }) => onMail({ to, subject, text }))
        .then(() => finish(), finish);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
}
