import { FETCH_TIMEOUT_MS } from "@webhook-inbox/contract/limits";
import nodemailer from "nodemailer";

/** A nodemailer transport, or null when mail is not set up. */
export function createMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return null;
  // Given a URL, nodemailer reads its options from that URL's query.
  const url = new URL(smtpUrl);
  for (const option of [
    "connectionTimeout",
    "greetingTimeout",
    "socketTimeout",
  ]) {
    if (!url.searchParams.has(option))
      url.searchParams.set(option, FETCH_TIMEOUT_MS);
  }
  return nodemailer.createTransport(url.href, { from: mailFrom });
}
