import type {RequestHandler} from 'express';
import helmet from 'helmet';

export function securityHeaders(publicUrl: string): RequestHandler {
  const isHttps = publicUrl.startsWith('https:');
  // Files that wait for upload are previewed from blob: addresses.
  const ownFiles = ["'self'", publicUrl, 'blob:'];
  return helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        imgSrc: [...ownFiles, 'data:'],
        mediaSrc: ownFiles,
        connectSrc: [...ownFiles, publicUrl.replace(/^http/, 'ws')],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
}
