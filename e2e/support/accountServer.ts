import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { getDatabaseUrl } from './databaseUrl';
import { SMTP_PORT } from './ports';

const SERVER_DIRECTORY = resolve(__dirname, '../../apps/server');

/** Starts an API process with a database of its own. Without `port`, that database is reset. */
export async function startApiProcess(port?: string) {
  const options = ['--host', '127.0.0.1', '--smtp-port', String(SMTP_PORT), '--no-sample-data'];
  const portOptions = port ? ['--port', port] : ['--port', '0', '--reset-database'];
  const child = spawn('poetry', ['run', 'python', '-m', 'dev', ...options, ...portOptions], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: getDatabaseUrl('repless_restart_test') },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const exit = once(child, 'exit');

  async function killProcess() {
    child.kill('SIGKILL');
    await exit;
  }

  for await (const line of createInterface(child.stdout)) {
    const url = /listening on (\S+)/.exec(line)?.[1];
    if (url) return { url, port: new URL(url).port, killProcess };
  }
  throw new Error('The API process exited before it listened');
}
