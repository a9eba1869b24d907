<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Doorstep preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <style>
      body {
        display: flex;
        justify-content: center;
        gap: 32px;
        margin: 0;
        padding: 20px;
        background: #dde0e9;
        color: #0e1734;
        font: 14px Lato-Regular;
      }
      iframe {
        position: sticky;
        top: 20px;
        flex: none;
        width: 390px;
        height: min(844px, 100vh - 60px);
        border: 10px solid #0e1734;
        border-radius: 28px;
        background: #0e1734;
      }
      aside {
        width: 320px;
      }
      h1 {
        margin: 0 0 8px;
        font: 20px Archivo-SemiBold;
      }
      h2 {
        width: 100%;
        margin: 0;
        color: #5f6675;
        font: 13px Archivo-Medium;
      }
      section {
        display: flex;
        flex-wrap: wrap;
        gap: 6px;
        margin-top: 10px;
        padding: 12px;
        border-radius: 12px;
        background: #fff;
      }
      label {
        display: flex;
        width: 100%;
        align-items: center;
        justify-content: space-between;
      }
      button,
      select {
        padding: 6px 8px;
        border: 1px solid #d5d9e2;
        border-radius: 8px;
        background: #fff;
        color: inherit;
        font: inherit;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <iframe title="Doorstep" allow="camera; microphone"></iframe>
    <aside>
      <h1>Doorstep preview</h1>
      <a href="/?device=spare" target="_blank">Open a second phone</a>
      <div id="controls"></div>
    </aside>
    <script>
      document.querySelector('iframe').src = `/app${location.search}`;
    </script>
  </body>
</html>
