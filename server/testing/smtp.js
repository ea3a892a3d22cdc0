import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/**
 * A mail server on a free loopback port, until the test `t` ends. Pass its `env`
 * to the server under test. Mails are `{to, subject, text, html, messageId, headers}`.
 */
export async function startSmtp(t) {
  const mails = [];
  let responseCode = null;

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: (address, session, done) =>
      done(
        responseCode && Object.assign(new Error("Refused"), { responseCode }),
      ),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      mails.push({ ...(await simpleParser(stream)), to });
      done();
    },
  });
  // A sender that is killed in mid-message is part of some tests.
  smtp.on("error", () => {});
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const stop = () => new Promise((resolve) => smtp.close(resolve));
  t.after(stop);

  const mailsTo = (address) => mails.filter(({ to }) => to === address);
  return {
    env: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` },
    mails,
    mailsTo,
    stop,
    /** The latest code mailed to an address; fits `signIn(url, codeFor)`. */
    lastCode: (address) =>
      mailsTo(address)
        .findLast(({ subject }) => / code is /.test(subject))
        .subject.slice(-6),
    /** Refuses every recipient with this SMTP code, until it is given null. */
    refuseWith(code) {
      responseCode = code;
    },
  };
}
