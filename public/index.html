<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <title>Game Session Diary</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        background: #1b1226;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Game Session Diary needs JavaScript.</p>
      <p lang="ru">Для работы дневника нужен JavaScript.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
