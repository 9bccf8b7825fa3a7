<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Jeju, open to everyone: a guide to barrier-free sites." />
    <meta name="theme-color" content="#F7F5F0" />
    <title>Jeongnang</title>
  </head>
  <body>
    <noscript>Jeongnang needs JavaScript. 정낭을 사용하려면 자바스크립트를 켜 주세요.</noscript>
    <div id="root"></div>
  </body>
</html>
