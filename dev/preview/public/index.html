<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Firmhand preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100dvh;
        margin: 0;
        background: #e5e7eb;
      }
      iframe {
        width: 100%;
        height: 100%;
        border: 0;
      }
      @media (min-width: 600px) {
        iframe {
          width: 390px;
          height: min(844px, 96dvh);
          border-radius: 28px;
          box-shadow: 0 12px 40px #0004;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Firmhand"></iframe>
    <script>
      document.querySelector('iframe').src = `app.html${location.search}${location.hash}`;
    </script>
  </body>
</html>
