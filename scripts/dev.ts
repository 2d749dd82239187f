/** Starts the Flask dev server and Expo. Expo keeps the terminal, so its keyboard shortcuts work. */
import { spawn } from 'node:child_process';

const API_PORT = 8000;
const APP_PORT = 8081;

console.log(`API:  http://localhost:${API_PORT}`);
console.log(`App:  http://localhost:${APP_PORT} (browser preview; scan the QR code for a phone)\n`);

// The server reports its own start-up errors, and the app stays usable without it.
const server = spawn(
  'poetry',
  ['-C', 'apps/server', 'run', 'python', '-m', 'dev', '--port', String(API_PORT)],
  {
    stdio: ['ignore', 'inherit', 'inherit'],
  },
);
server.on('error', error =>
  console.error(`The API did not start (${error.message}). Install Poetry; see README.md.`),
);

// Uniwind resolves its paths against the working directory.
const expo = spawn(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'start',
    'dev',
    '--dev-client',
    '--port',
    String(APP_PORT),
    ...process.argv.slice(2),
  ],
  {
    cwd: 'apps/mobile',
    stdio: 'inherit',
  },
);
expo.on('exit', exitCode => {
  server.kill();
  process.exitCode = exitCode ?? 0;
});

for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => expo.kill(signal));
}
