import { readFile } from 'node:fs/promises';
import { extname, join, sep } from 'node:path';

export const SCHEME = 'app';
export const HOME_PAGE = `${SCHEME}://kettletime/`;

export const isOwnPage = (url: string) => url.startsWith(HOME_PAGE);

const POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  // React Native for Web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "font-src 'self'",
  "img-src 'self' data:",
  "media-src 'self' blob:",
  "connect-src 'self' blob:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.ttf': 'font/ttf',
  '.png': 'image/png',
  '.ico': 'image/x-icon',
  '.wav': 'audio/wav',
};

/** Answers the window with a file of the exported app in `folder`, and never another. */
export async function servePage(folder: string, url: string) {
  const missing = new Response(null, { status: 404 });
  try {
    const wanted = decodeURIComponent(new URL(url).pathname);
    // An address with no file in it is one of the app's screens.
    const file = join(folder, extname(wanted) ? wanted : 'index.html');
    if (!file.startsWith(join(folder, sep))) return missing;
    return new Response(await readFile(file), {
      headers: {
        'Content-Type': TYPES[extname(file)] ?? 'application/octet-stream',
        'Content-Security-Policy': POLICY,
        'X-Content-Type-Options': 'nosniff',
      },
    });
  } catch {
    return missing;
  }
}
