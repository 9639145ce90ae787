export interface MailMessage {
  to: string;
  subject: string;
  /** Mail is plain text only, so that users' text is never interpreted as markup. */
  text: string;
  /** Sent as the one-click `List-Unsubscribe` header. */
  unsubscribeUrl?: string;
}

export interface Mailer {
  /** Rejects unless the mail server accepted the message. */
  sendMail(message: MailMessage): Promise<void>;
}
