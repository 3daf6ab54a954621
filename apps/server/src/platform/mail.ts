import type { SignInOptions } from '@pegbar/model';

interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

export interface Mailer {
  readonly kind: SignInOptions['mail'];
  send(mail: Mail): Promise<void>;
}

/** For a server with no mail server: whoever watches its console passes the mail on. */
export function consoleMailer(print: (text: string) => void): Mailer {
  return {
    kind: 'console',
    send({ to, subject, text }) {
      print(`\nMail to ${to}: ${subject}\n${text.replace(/^(?=.)/gm, '  ')}\n`);
      return Promise.resolve();
    },
  };
}
