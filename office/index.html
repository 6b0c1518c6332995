<!doctype html>
<html lang="en" data-mantine-color-scheme="dark">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="/favicon.png" />
    <title>Treadshift back office</title>
  </head>
  <body>
    <div id="root">
      <p style="margin-top: 45vh; text-align: center; font: 20px sans-serif">
        Opening Treadshift…
      </p>
    </div>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
