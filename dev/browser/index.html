<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Nightlanes</title>
    <link rel="icon" href="./mark.svg" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="app"></div>
    <aside id="panel" aria-label="Dev panel"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
