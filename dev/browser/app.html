<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Doorstep</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      * {
        scrollbar-width: none;
        text-rendering: geometricPrecision;
      }
      input,
      textarea {
        outline: none;
      }
      dialog {
        border: 0;
        border-radius: 16px;
        padding: 20px;
        font: 15px Lato-Bold;
      }
      dialog input {
        display: block;
        margin: 12px 0;
        padding: 8px;
        font: inherit;
      }
      dialog button {
        padding: 10px 20px;
        font: inherit;
      }
      .system-notice {
        position: fixed;
        inset: 8px 8px auto;
        z-index: 10000;
        padding: 14px;
        border: 0;
        border-radius: 16px;
        background: #333;
        color: #fff;
        font: 14px Lato-Regular;
        text-align: left;
        white-space: pre-line;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/bundle.js"></script>
  </body>
</html>
