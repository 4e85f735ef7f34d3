<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Kettletime</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f9fafb, #111827);
      }
      #root {
        display: flex;
        flex: 1;
      }
      :focus-visible {
        outline: 2px solid light-dark(#2563eb, #93c5fd);
        outline-offset: 1px;
      }
      main:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Kettletime needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
