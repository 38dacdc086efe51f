<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <script src="/earlySocket.js" defer></script>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        /* A pull at the top of a list must not reload the page in the middle of a run. */
        overscroll-behavior: none;
        background: #fafaf7;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Distillation Controller needs JavaScript. Turn it on for this page, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
