import { simpleParser, type ParsedMail } from 'mailparser';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedMail extends ParsedMail {
  /** From the envelope, which decides who gets it. */
  readonly recipients: readonly string[];
  readonly link: string;
  readonly code: string;
}

export interface MailServer {
  /** The settings that make a Pegbar server send here. */
  readonly env: Record<string, string>;
  readonly received: readonly ReceivedMail[];
  /** Waits for the first mail to that address which has not been taken before. */
  take(address: string): Promise<ReceivedMail>;
  stop(): Promise<void>;
  /** After `stop`: on the same port. */
  start(): Promise<void>;
}

/** A real SMTP server on a free loopback port, which keeps what it gets. */
export async function startMailServer(options: SMTPServerOptions = {}): Promise<MailServer> {
  const received: ReceivedMail[] = [];
  const taken = new Set<ReceivedMail>();
  const arrivals = new EventEmitter();

  async function listen(port: number): Promise<SMTPServer> {
    const smtp = new SMTPServer({
      authOptional: true,
      disableReverseLookup: true,
      closeTimeout: 1,
      disabledCommands: ['STARTTLS'],
      onData(stream, { envelope }, done) {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        simpleParser(stream, (error: unknown, mail) => {
          if (error instanceof Error) return done(error);
          const link = /^http\S+$/m.exec(mail.text ?? '')?.[0] ?? '';
          const code = /^Code: (\d{6})$/m.exec(mail.text ?? '')?.[1] ?? '';
          received.push({ ...mail, recipients, link, code });
          done();
          arrivals.emit('mail');
        });
      },
      ...options,
    });
    // Tests cut connections on purpose.
    smtp.on('error', () => undefined);
    await once(smtp.listen(port, '127.0.0.1'), 'listening');
    return smtp;
  }

  let running: SMTPServer | undefined = await listen(0);
  const { port } = running.server.address() as AddressInfo;

  return {
    env: { PEGBAR_SMTP_URL: `smtp://127.0.0.1:${port}`, PEGBAR_MAIL_FROM: 'Pegbar <pegbar@studio.test>' },
    received,
    async take(address) {
      for (;;) {
        const mail = received.find((each) => !taken.has(each) && each.recipients.includes(address));
        if (mail) {
          taken.add(mail);
          return mail;
        }
        await once(arrivals, 'mail');
      }
    },
    async stop() {
      const stopping = running;
      running = undefined;
      if (stopping) await new Promise<void>((resolve) => stopping.close(resolve));
    },
    async start() {
      running ??= await listen(port);
    },
  };
}
