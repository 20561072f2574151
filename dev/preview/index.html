<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Shirafu</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="./shared/base.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./indexMain.ts"></script>
  </body>
</html>
