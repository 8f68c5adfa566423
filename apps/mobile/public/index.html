<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#191919" />
    <meta name="referrer" content="no-referrer" />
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
        color-scheme: dark;
        color: #f2f2f2;
        background: #191919;
      }
      #root {
        display: flex;
      }
      /* The splash, until the app has rendered. */
      #root:empty {
        background: url("/mark.svg") center / 160px no-repeat;
      }
      /* Fields show focus by their own border. */
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
