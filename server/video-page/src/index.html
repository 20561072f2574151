<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Shirafu</title>
    <link rel="stylesheet" href="main.css" />
    <script src="main.js" defer></script>
  </head>
  <body>
    <video
      id="remote-video"
      autoplay
      playsinline
      disablepictureinpicture
    ></video>
    <video
      id="self-video"
      autoplay
      playsinline
      disablepictureinpicture
      muted
    ></video>
    <button id="play-button" type="button" hidden></button>
  </body>
</html>
