<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Floodlit console</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-180.png" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black" />
    <meta name="color-scheme" content="dark" />
    <meta name="robots" content="noindex" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <script type="module" src="/src/main.tsx"></script>
  </head>
  <body>
    <noscript>The console needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
