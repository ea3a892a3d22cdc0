export const HELP = `Usage:
  webhook-inbox                   Serve the API and the web app
  webhook-inbox --demo            Serve throwaway sample data; sign in with 000000
  webhook-inbox plan EMAIL PLAN   Give an account a plan: trial, send or watch
  webhook-inbox backup DIR        Copy the SQLite installation, even while it runs
  webhook-inbox --version

Settings, as environment variables:
  HOST, PORT                Where to listen (127.0.0.1, 8080)
  PUBLIC_URL                The address that people and senders use
  DATA_DIR                  The folder for the SQLite file and its secret
  DATABASE_URL, SECRET_KEY  PostgreSQL, and the secret that its processes share
  SMTP_URL, MAIL_FROM       Mail; without it, sign-in codes are printed here
  ALLOW_PRIVATE_TARGETS     Private CIDR ranges that watches and webhooks may reach
  TRUST_PROXY               Proxy addresses whose forwarding headers are believed
  ANDROID_CERT_SHA256       The signing certificate of your Android build, for passkeys
  BILLING                   local or off
  RATE_LIMITS               on or off`;
