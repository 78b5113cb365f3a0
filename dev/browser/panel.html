<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Spritzfolk development</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/panel/panel.css" />
  </head>
  <body>
    <iframe title="Spritzfolk" src="/"></iframe>
    <aside id="panel"></aside>
    <script type="module" src="/panel/main.jsx"></script>
  </body>
</html>
