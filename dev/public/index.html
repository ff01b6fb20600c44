<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Pierside</title>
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
    /* A covered screen keeps its layout, as on a device. With display: none, its lists read a size and offset of 0. */
    [aria-hidden="true"][style*="display: none"] {
      display: flex !important;
      visibility: hidden;
    }
    /* A text input shrinks to its box, as on a device. */
    input {
      min-width: 0;
    }
    /* Devices draw no focus ring, and the app draws its own focus border. */
    input,
    textarea,
    [tabindex="-1"] {
      outline: none;
    }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
