<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#141517" />
    <title>Pegbar</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="preload" href="/canvaskit.wasm" as="fetch" crossorigin />
    <!-- This shows before any script runs, so it repeats a few values from src/ui/tokens.ts. -->
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #141517;
        scrollbar-color: #3a3d43 transparent;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #7cc4fa;
        outline-offset: -2px;
      }
      .notice {
        max-width: 340px;
        margin: auto;
        padding: 24px;
        color: #ecedef;
        font:
          14px/20px system-ui,
          sans-serif;
        text-align: center;
      }
      .notice a {
        color: #ffb02e;
      }
      #starting {
        margin: auto;
        animation: breathe 1.2s ease-in-out infinite alternate;
      }
      @keyframes breathe {
        from {
          opacity: 0.25;
        }
      }
      @media (prefers-reduced-motion) {
        #starting {
          animation: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root">
      <img id="starting" src="/icon.svg" width="48" height="48" alt="Pegbar is starting" />
      <noscript class="notice">Pegbar needs JavaScript. Turn it on, and reload this page.</noscript>
      <p id="start-failed" class="notice" role="alert" hidden>
        Pegbar could not load its drawing engine. Check your connection, and that this browser allows
        WebAssembly. Then <a href="">reload the page</a>.
      </p>
    </div>
  </body>
</html>
