/** The external systems that an entry point hands to the server. A missing one turns its feature off. */

export interface SmsSender {
  send(phone: string, text: string): Promise<void>;
}

export interface Integrations {
  smsSender?: SmsSender;
}
