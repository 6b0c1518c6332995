<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="dark" />
    <title>Treadshift</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/app.webmanifest" />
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
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 8px;
        background: #0f1a24;
      }
      #splash progress {
        width: 96px;
        accent-color: #10a2a7;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <img
        src="/icon-192.png"
        alt=""
        width="160"
        height="160"
        fetchpriority="high" />
      <progress aria-label="Treadshift"></progress>
      <noscript>Treadshift needs JavaScript.</noscript>
    </div>
  </body>
</html>
