<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <title>Shared trip</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/share-page/page.css" />
    <script type="module" src="/share-page/main.js"></script>
  </head>
  <body>
    <main>
      <header aria-live="polite">
        <h1 id="status">…</h1>
        <p id="plate" hidden></p>
      </header>
      <div id="map"></div>
    </main>
  </body>
</html>
