import { startServer } from './server.mjs';

const DEFAULT_PORT = '8420';

function stop(message) {
  console.error(message);
  process.exit(1);
}

/**
 * Serves the app on PORT and prints its address. It never moves to another port, because the
 * browser keeps a separate journal for each address.
 * @param {string} folder
 * @param {() => void} [prepare] Runs once the port is ours, so a taken port is reported at once.
 * @returns {Promise<void>}
 */
export async function serve(folder, prepare) {
  const port = process.env.PORT?.trim() || DEFAULT_PORT;
  if (!/^\d+$/.test(port) || Number(port) > 65535) {
    stop(`PORT must be a whole number up to 65535, and it is "${port}".`);
  }
  const { address } = await startServer(folder, Number(port)).catch((error) =>
    stop(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use, perhaps by another Game Session Diary. Stop that program and try again.\n` +
            'PORT chooses another port, but your browser keeps a separate journal for each address.'
        : `Port ${port} cannot be opened: ${error.message}`,
    ),
  );
  prepare?.();
  console.log(`Game Session Diary is running at ${address}`);
}
