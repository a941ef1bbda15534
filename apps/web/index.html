<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="../phone/assets/favicon.png" />
    <title>Stock Book</title>
    <script type="module" src="./src/main.tsx"></script>
  </head>
  <body>
    <noscript>Stock Book needs JavaScript. Turn it on, and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
