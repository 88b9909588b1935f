<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Tuckleaf</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      /* As in Yoga, a long word does not widen its Text, and icons do not shrink. */
      :where([dir='auto']) {
        min-width: 0;
      }
      svg {
        flex-shrink: 0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/touch_behavior.js"></script>
    <script type="module" src="/dialog_semantics.js"></script>
    <script type="module" src="/main.js"></script>
  </body>
</html>
