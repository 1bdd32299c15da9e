<!doctype html>
<html lang="en">
  <title>Simmer Down</title>
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
  <link rel="icon" href="data:," />
  <style>
    html,
    body {
      height: 100%;
      margin: 0;
      overflow: hidden;
      overscroll-behavior: none;
      background: #050404;
    }
    #root {
      display: flex;
      height: 100%;
      max-width: 430px;
      margin: 0 auto;
      overflow: hidden;
      background: #141110;
    }
    /* A phone grows a multiline input with its text. */
    textarea {
      field-sizing: content;
    }
    /* A phone keeps the layout of a covered screen. Without it, a list measures empty rows and renders them all. */
    [aria-hidden='true'][style*='display: none'] {
      display: flex !important;
      visibility: hidden;
    }
    * {
      scrollbar-width: none;
    }
  </style>
  <div id="root"></div>
  <script>
    // On a desktop the app's window is the phone-sized column, not the browser's.
    Object.defineProperty(visualViewport, 'width', { get: () => document.getElementById('root').clientWidth })
  </script>
  <!-- The optional closing body tag is omitted, because Expo injects the production entry point at that tag. -->
  <script src="/dev/preview.bundle?platform=web&dev=true" defer></script>
</html>
