<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#2A2178" />
    <link rel="icon" href="/app/icon.png" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <link rel="manifest" href="/app/manifest.json" />
    <title>Field Service</title>
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; background: #2a2178; }
      #root { display: flex; }
    </style>
  </head>
  <body>
    <noscript>Field Service needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
