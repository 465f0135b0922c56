<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#FFF8E7" />
    <title>Meal Prep Recipe</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html,
      body {
        background: #fff8e7;
        overflow: hidden;
        /* The app has its own swipe-back. */
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout, or its lists measure nothing and lose their place. */
      #root div[aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Meal Prep Recipe needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
