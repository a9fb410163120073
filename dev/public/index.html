<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>いちのみち</title>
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

      /* Makes the browser's versions of native controls look as they do on a phone. */

      /* Each selector ends in its `:has()`. A combinator after it would restyle the whole page on every change. */
      div:has(> input[role='switch']) {
        width: 50px !important;
        height: 30px !important;
      }

      div:has(+ div + input[role='switch']) {
        height: 100%;
        border-radius: 15px !important;
      }

      div:has(+ input[role='switch']) {
        background-color: white !important;
        transform: translate(2px, 2px);
        width: 26px !important;
        height: 26px !important;
      }

      div:has(+ input[role='switch']:checked) {
        transform: translate(-8px, 2px);
      }

      /* A phone keeps the layout and scroll position of a covered screen or tab; `display: none` would discard them. */
      [inert][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
        z-index: -1;
      }

      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        opacity: 0;
        z-index: -1;
      }

      input,
      textarea {
        outline: none;
      }

      /* iOS and Android keep small kana and the long-vowel mark off the start of a line. */
      body {
        line-break: strict;
      }

      /* A drag selects no text on a phone. */
      body {
        user-select: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
