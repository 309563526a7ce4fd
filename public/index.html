<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        /* The canvas of src/theme.ts, until the app has loaded. */
        background: light-dark(#e8e6e1, #1c1a17);
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-color: #86817780 transparent;
      }
    </style>
  </head>
  <body>
    <noscript>Team Tasks needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
