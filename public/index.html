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
        background: light-dark(#f1f4f3, #1c1a17);
      }
      #root {
        display: flex;
      }
      /* Drawn inside the control, where no card or list can clip it. */
      :where(:focus-visible) {
        outline: 3px solid #3b82c4;
        outline-offset: -3px;
      }
      /* A box of several lines grows with its text, as it does on a phone. */
      textarea:not([rows]) {
        field-sizing: content;
      }
      /* After a finger's tap, until a key is pressed. A sheet that opens takes the focus. */
      [data-tapped] :focus-visible:not(input, textarea) {
        outline: none;
      }
      * {
        scrollbar-color: #7c8b8880 transparent;
      }
    </style>
    <script src="/app/warmUp.js" async></script>
  </head>
  <body>
    <noscript>Team Tasks needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
