<!doctype html>
<html lang="ja" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#4553d6" />
    <title>Booth Register</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/generated/icon-192.png" />
    <link rel="apple-touch-icon" href="/generated/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        font-synthesis: none;
        touch-action: manipulation;
      }
      button {
        -webkit-tap-highlight-color: transparent;
      }
      button:enabled:active {
        background-image: linear-gradient(#7d859e55, #7d859e55);
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url("/generated/icon-192.png") center / 96px no-repeat;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
