<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/app/icon-192.png" />
    <link rel="apple-touch-icon" href="/app/icon-512.png" />
    <link rel="manifest" href="/app/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The splash screen, until the app draws something. */
      #root:empty {
        background: #f0f4f8 url("/app/icon-192.png") center / 72px no-repeat;
      }
      @media (prefers-color-scheme: dark) {
        #root:empty {
          background-color: #121212;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Webhook Inbox needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
