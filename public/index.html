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
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Break a word that is wider than its place, as phones do. */
      body [dir] {
        overflow-wrap: anywhere;
      }
      /* Grow with the text, as multiline inputs do on phones. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>Manual Release Checklist needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
