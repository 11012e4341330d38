<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hereby</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }

      /* SVG text takes the system font on a phone, and the page's font in a browser. */
      body {
        overflow: hidden;
        font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
      }

      /* As on a phone, a covered screen keeps its layout. Without it, FlashList renders every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* The browser's switch ignores `thumbColor` while it is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }

      /* What a phone does not scale with the text size. */
      [role='tablist'],
      [data-testid='dev-menu'],
      div[style*='font-family: ionicons'] {
        text-size-adjust: 100%;
      }

      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
