<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#0F0F13" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-180.png" />
    <link rel="icon" href="/favicon.png" />
    <title>Floodlit</title>
    <script type="module" src="/index.web.ts"></script>
  </head>
  <body>
    <noscript>Floodlit needs JavaScript. Turn it on, then reload this page.</noscript>
    <main id="root"></main>
  </body>
</html>
