<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="only light" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <title>Shared trip</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/share-page/page.css" />
    <script type="module" src="/share-page/main.js"></script>
  </head>
  <body data-state="loading">
    <noscript>This page needs JavaScript. Cette page a besoin de JavaScript.</noscript>
    <main>
      <header>
        <p id="title"></p>
        <h1 id="status" aria-live="polite"></h1>
        <p id="ended"></p>
        <p id="vehicle"><span id="plate-label"></span> <strong id="plate"></strong></p>
      </header>
      <div id="map"></div>
    </main>
  </body>
</html>
