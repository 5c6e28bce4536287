// Plain JavaScript, because the installed command runs it without a compiler.
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

const HOST = '127.0.0.1';
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/**
 * Serves the exported app on loopback. Links fall back to the app; a missing file is a 404.
 * @param {string} folder
 * @param {number} port 0 takes any free port.
 * @returns {Promise<{ address: string, close: () => void }>}
 */
export async function startServer(folder, port) {
  const server = createServer(
    sirv(folder, {
      // Looks files up on each request, so a rebuild needs no restart.
      dev: true,
      etag: true,
      single: true,
      ignores: ['^/(_expo|assets)/'],
      setHeaders(response, pathname) {
        response.setHeader('X-Content-Type-Options', 'nosniff');
        if (HASHED_NAME.test(pathname)) {
          response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
        }
      },
    }),
  );
  await once(server.listen(port, HOST), 'listening');
  return {
    address: `http://${HOST}:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
