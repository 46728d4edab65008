import { createTransport } from 'nodemailer'

export type Mail = { to: string; subject: string; text: string }

export type Mailer = { send(mail: Mail): Promise<void> }

const SMTP_TIMEOUT_MS = 10_000

/** Without an address or a sender the server still starts, and each send fails saying so. */
export const smtpMailer = (url: string | undefined, from: string | undefined): Mailer => {
  if (!url || !from) {
    return { send: () => Promise.reject(new Error('Set SMTP_URL and MAIL_FROM to send mail.')) }
  }
  const transport = createTransport({
    url,
    // A password never travels in clear, even to a server that offers no STARTTLS.
    ...(new URL(url).password !== '' && { requireTLS: true }),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })
  return {
    send: async ({ to, subject, text }) => {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text })
    },
  }
}
