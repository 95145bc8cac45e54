/** The external systems that an entry point hands to the server. A missing one turns its feature off. */
import type { PushToken } from '../schemas/notifications.js';

export interface SmsSender {
  send(phone: string, text: string): Promise<void>;
}

export interface EmailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface EmailSender {
  send(message: EmailMessage): Promise<void>;
}

export interface GoogleIdentity {
  subject: string;
  /** Null unless the token's `email_verified` claim is true. */
  verifiedEmail: string | null;
  name: string | null;
}

export interface GoogleTokenVerifier {
  verify(idToken: string): Promise<GoogleIdentity>;
}

export interface PushSender {
  /** `devices` are those on which the member is signed in. A rejection is retried. */
  send(
    memberId: string,
    title: string,
    body: string,
    taskId: string | null,
    devices: PushToken[],
  ): Promise<void>;
}

export interface Integrations {
  pushSender?: PushSender;
  smsSender?: SmsSender;
  emailSender?: EmailSender;
  googleTokenVerifier?: GoogleTokenVerifier;
}
