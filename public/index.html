<!doctype html>
<html lang="en">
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
        background: #f5f7fa;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #0b6b6b;
        outline-offset: 2px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1219;
        }
        :focus-visible {
          outline-color: #4fd1c0;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
