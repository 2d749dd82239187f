import { readFileSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { downloadLeaderboard } from '@/application/account/leaderboard';
import type { AppContext } from '@/application/context';
import type { LeaderboardPeriod } from '@/data/api/generated';
import { createHttpClient } from '@/data/api/httpClient';
import { findCachedLeaderboard } from '@/data/local/leaderboardCache';
import { insertProfile } from '@/data/local/profiles';
import { attachNetwork, signInAs } from '@testing/account';
import { createNodeDatabase } from '@testing/nodeDatabase';
import { SAMPLE_PROFILE } from '../../apps/mobile/dev/sampleHistories';
import { createIdentity } from './account';
import { mailbox } from './mailbox';

const MIGRATION_DIRECTORY = resolve(__dirname, '../../apps/mobile/src/data/local/migrations');

/** Playwright cannot import .sql files, which `prepareDatabase` does. */
function createDatabase() {
  const { client, connection } = createNodeDatabase();
  const fileNames = readdirSync(MIGRATION_DIRECTORY).filter(name => name.endsWith('.sql'));
  for (const fileName of fileNames.sort())
    connection.exec(readFileSync(join(MIGRATION_DIRECTORY, fileName), 'utf8'));
  return drizzle(client);
}

/** The app's account operations in Node, on real SQLite, signed in to the server at `apiUrl`. */
export async function createSignedInPhone(apiUrl: string) {
  const database = createDatabase();
  insertProfile(database, SAMPLE_PROFILE);
  const httpClient = createHttpClient(apiUrl);
  let storedToken: string | null = null;
  const services: Partial<AppContext> = {
    database,
    httpClient,
    notifyDataChanged: () => {},
    connectivity: { subscribeToReconnect: () => () => {} },
    tokenStorage: {
      getToken: async () => storedToken,
      setToken: async token => void (storedToken = token),
      deleteToken: async () => void (storedToken = null),
    },
  };
  const context = services as AppContext;
  const { email, displayName } = createIdentity();
  await signInAs(context, mailbox, email, displayName);

  async function getScore(period: LeaderboardPeriod) {
    await downloadLeaderboard(context, period);
    return findCachedLeaderboard(database, period)?.currentUser.score;
  }

  return { context, database, network: attachNetwork(httpClient), getScore };
}
