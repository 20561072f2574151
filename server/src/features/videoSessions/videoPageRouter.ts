import type { ServerResponse } from 'node:http';
import { basename } from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';
import { VIDEO_PAGE_DIRECTORY } from './videoPageDirectory.js';

const PERMISSIONS_POLICY =
  'camera=(self), microphone=(self), autoplay=(self), display-capture=(), geolocation=()';

interface VideoPageConfig {
  publicUrl: string;
  consoleOrigins: readonly string[];
}

/** Every file except index.html has a content hash in its name. */
function setFileHeaders(response: ServerResponse, filePath: string): void {
  if (basename(filePath).startsWith('index.html')) {
    response.setHeader('Cache-Control', 'no-cache');
    response.setHeader('Permissions-Policy', PERMISSIONS_POLICY);
  } else {
    response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
  }
}

/** Serves the built video page. Mount it before the API's own security headers, which forbid framing. */
export function createVideoPageRouter(config: VideoPageConfig): Router {
  // Before Safari 15.4, 'self' does not match the WebSocket URL of the page's own host.
  const webSocketOrigin = new URL(config.publicUrl).origin.replace(
    /^http/,
    'ws',
  );

  return Router().use(
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'none'"],
          scriptSrc: ["'self'"],
          styleSrc: ["'self'"],
          connectSrc: ["'self'", webSocketOrigin],
          baseUri: ["'none'"],
          formAction: ["'none'"],
          frameAncestors: ["'self'", ...config.consoleOrigins],
        },
      },
      // X-Frame-Options cannot list consoleOrigins; frame-ancestors replaces it.
      xFrameOptions: false,
    }),
    expressStaticGzip(VIDEO_PAGE_DIRECTORY, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: { setHeaders: setFileHeaders },
    }),
  );
}
