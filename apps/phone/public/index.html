<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Stock Book</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #14472f;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout. Without one, a list draws every row and loses its place. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* Two tones, so that it shows on any ground. A text field's own box shows its focus. */
      :focus-visible:not(input, textarea, [tabindex='-1']) {
        outline: 3px solid #f2c14e;
        outline-offset: -3px;
        box-shadow: inset 0 0 0 5px #1b1f1a;
      }
      [tabindex='-1'] {
        outline: none;
      }
      @media (hover: hover) {
        :is([role='button'], [role='tab'], [role='radio'], [role='checkbox']):not(:disabled):hover {
          background-image: linear-gradient(#80907824, #80907824);
        }
      }
    </style>
  </head>
  <body>
    <noscript>Stock Book needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
