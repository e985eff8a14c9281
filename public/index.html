<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background-color: #191919;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      noscript {
        display: block;
        padding: 16px;
        color: #ffffff;
      }
    </style>
  </head>
  <body>
    <noscript>Aktifkan JavaScript untuk membuka Tilik. Turn on JavaScript to open Tilik.</noscript>
    <div id="root"></div>
  </body>
</html>
