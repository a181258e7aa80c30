<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
  </head>
  <body>
    <noscript>Floodlit needs JavaScript. Turn it on, then reload this page.</noscript>
    <main id="root"></main>
  </body>
</html>
