<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Tonus</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #06090b;
        color-scheme: dark;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A covered screen keeps its layout, as on a phone. Without one, FlashList measures every row
         as 0 high, loads all pages and loses its scroll position. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A desktop window shows the app at phone size. */
      @media (min-width: 600px) {
        body {
          display: grid;
          place-items: center;
        }
        #root {
          width: 390px;
          height: min(844px, 100vh);
          box-sizing: border-box;
          padding-top: 20px;
          background: #12181d;
          overflow: hidden;
          border-radius: 32px;
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
