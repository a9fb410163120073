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

      div:has(> input[role='switch']) {
        width: 50px !important;
        height: 30px !important;
      }

      div:has(> input[role='switch']) > div:nth-child(1) {
        height: 100%;
        border-radius: 15px !important;
      }

      div:has(> input[role='switch']) > div:nth-child(2) {
        background-color: white !important;
        transform: translate(2px, 2px);
        width: 26px !important;
        height: 26px !important;
      }

      div:has(> input[role='switch']:checked) > div:nth-child(2) {
        transform: translate(-8px, 2px);
      }

      /* A phone keeps the scroll position of a sheet under a pushed screen; `display: none` would reset it. */
      [inert][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      input,
      textarea {
        outline: none;
      }

      /* Dragging the outline map would select its labels. */
      [aria-hidden='true'] {
        user-select: none;
      }

      /* iOS and Android keep small kana and the long-vowel mark off the start of a line. */
      body {
        line-break: strict;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
