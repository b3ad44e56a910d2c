<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Corporate Car</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The box around an input shows its focus. */
      input,
      textarea {
        outline: none;
      }
      /* Screens that lie under the current one are out of the keyboard's reach. */
      [aria-hidden='true'] main {
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Corporate Car needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
