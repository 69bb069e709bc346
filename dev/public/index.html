<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Precision Keyboard</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/controls.css" />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
