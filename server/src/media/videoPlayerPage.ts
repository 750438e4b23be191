import { getMediaFileName, MEDIA_FILE_PREFIX } from '@punnet/domain/media';

/** iOS opens a bare video URL full screen, so the web view loads this page to play it inline. */
export function renderVideoPlayerPage(videoKey: string): string {
  // Relative to /media/:key/player, because a proxy may serve the API under a path prefix.
  const videoPath = `../..${MEDIA_FILE_PREFIX}${getMediaFileName(videoKey)}`;
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Video</title>
    <style>
      video { position: fixed; inset: 0; width: 100%; height: 100%; background: black; }
    </style>
  </head>
  <body>
    <video src="${videoPath}" autoplay controls loop playsinline></video>
  </body>
</html>`;
}
