/** Exports the iOS and Android release bundles, and checks their size and their modules. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

const APP_DIRECTORY = resolve(__dirname, '..');
const OUTPUT_DIRECTORY = resolve(APP_DIRECTORY, '../../.artifacts/release');
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 9_000_000;
const DEVELOPMENT_SOURCE = /apps\/mobile\/(dev|testing)\/|__tests__|node_modules\/sql\.js\//;

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap(platform => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: APP_DIRECTORY,
      env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
      // Standard output lists every one of the thousands of voice clips.
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function checkBundle(platform: string): void {
  const [bundlePath] = globSync(join(OUTPUT_DIRECTORY, '_expo/static/js', platform, '*.hbc'));
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const { size } = statSync(bundlePath);

  assert.ok(
    sources.some(source => source.includes('apps/mobile/src/')),
    `The ${platform} source map lists no apps/mobile/src/ module`,
  );
  assert.deepEqual(
    sources.filter(source => DEVELOPMENT_SOURCE.test(source)),
    [],
    `The ${platform} bundle contains development modules`,
  );
  assert.ok(
    size <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  );
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules, none from dev/`,
  );
}

exportBundles();
PLATFORMS.forEach(checkBundle);
