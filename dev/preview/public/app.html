<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Firmhand</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        min-width: 0;
        margin: 0;
        overflow: hidden;
      }
      /* A phone draws neither focus rings nor permanent scroll bars. */
      * {
        outline: none;
        scrollbar-width: none;
      }
      /* A phone keeps a covered screen laid out. With display: none, a list's rows measure 0 px. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
