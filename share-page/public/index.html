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
    <script type="module" src="/share-page/main.js"></script>
    <!-- Inline, since a request's headers would weigh more than these rules. -->
    <style>
      body {
        --light: #3fd46b;
        margin: 0;
        font:
          500 16px/24px -apple-system,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        color: #0b111b;
        background: #f2f5f2;
      }
      body:not([data-state='live']) {
        --light: #9aa0a6;
      }
      header {
        position: fixed;
        z-index: 2;
        inset: 16px 16px auto;
        display: grid;
        gap: 4px;
        max-width: 488px;
        margin: auto;
        padding: 16px 20px;
        border-radius: 20px;
        background: #fff;
        box-shadow: 0 4px 16px #0b111b24;
      }
      [data-state='ended'] header {
        top: 30%;
        padding: 32px 20px;
        text-align: center;
      }
      h1 {
        margin: 0;
        font-size: 22px;
        line-height: 28px;
        font-variant-numeric: tabular-nums;
      }
      p {
        margin: 0;
        font-size: 14px;
        line-height: 20px;
        color: #5f6673;
      }
      #title::before {
        content: '';
        display: inline-block;
        width: 10px;
        height: 10px;
        margin-right: 8px;
        border-radius: 50%;
        background: var(--light);
      }
      #vehicle {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 12px;
        margin-top: 8px;
        padding-top: 12px;
        border-top: 1px solid #e4e6ea;
      }
      #plate {
        padding: 4px 12px;
        border: 1.5px solid;
        border-radius: 8px;
        font-size: 16px;
        letter-spacing: 0.5px;
        color: #0b111b;
      }
      #map {
        position: fixed;
        inset: 0;
      }
      body:not([data-state='ended']) #ended,
      :is([data-state='loading'], [data-state='ended']) :is(#vehicle, #map) {
        display: none;
      }
    </style>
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
