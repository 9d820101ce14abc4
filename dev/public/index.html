<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Pitchlight</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0a0a0f;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      /* The rules below make the browser draw text and inputs as a phone does. */
      * {
        min-width: 0;
        font-synthesis: none;
        scrollbar-width: none;
        word-break: keep-all;
        text-rendering: geometricPrecision;
      }
      :where([dir='auto']) {
        flex-shrink: 0;
      }
      /* A browser scrolls an `overflow: hidden` element to a focused child, which shifts a sheet. */
      [aria-modal] > div {
        overflow: clip !important;
      }
      input,
      textarea {
        outline: none;
      }
      @font-face {
        font-family: Montserrat-SemiBold;
        src: local('Noto Sans CJK KR Bold'), local('Apple SD Gothic Neo Bold');
        unicode-range: U+3131-D7A3;
      }
      @font-face {
        font-family: Montserrat-Bold;
        src: local('Noto Sans CJK KR Bold'), local('Apple SD Gothic Neo Bold');
        unicode-range: U+3131-D7A3;
      }
      @font-face {
        font-family: Montserrat-ExtraBold;
        src: local('Noto Sans CJK KR Bold'), local('Apple SD Gothic Neo Bold');
        unicode-range: U+3131-D7A3;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
