import { randomUUID } from 'node:crypto';
import { getAdapter, type AxiosInstance, type AxiosResponse } from 'axios';
import { requestSignInCode, signIn, updatePublicProfile } from '@/application/account/account';
import type { AppContext } from '@/application/context';
import type { Database } from '@/data/local/database';
import { sessions } from '@/data/local/schema';
import { insertSession } from '@/data/local/sessions';
import { getLocalDate } from '@/domain/history/localDate';
import type { Session } from '@/domain/history/session';

export type CodeSource = { readCode: (email: string) => string | Promise<string> };

type Interceptor = (send: () => Promise<AxiosResponse>) => Promise<Partial<AxiosResponse>>;

/** Puts a controllable network between `httpClient` and its server. */
export function attachNetwork(httpClient: AxiosInstance) {
  const adapter = getAdapter(httpClient.defaults.adapter);
  const interceptorsByUrl = new Map<string | undefined, Interceptor[]>();
  const network = {
    isOffline: false,
    requestUrls: [] as (string | undefined)[],
    /** Each interceptor handles one request to `url`, in order. */
    intercept: (url: string, ...interceptors: Interceptor[]) =>
      void interceptorsByUrl.set(url, interceptors),
    /** The server handles the next request to `url`; the returned function delivers the response. */
    holdResponse: (url: string) => {
      const { promise, resolve } = Promise.withResolvers<void>();
      network.intercept(url, send => send().finally(() => promise));
      return resolve;
    },
  };
  httpClient.defaults.adapter = async config => {
    network.requestUrls.push(config.url);
    if (network.isOffline) throw new Error('Network Error');
    const interceptor = interceptorsByUrl.get(config.url)?.shift() ?? (send => send());
    const response = await interceptor(() => adapter(config));
    return { status: 200, statusText: '', data: '', headers: {}, config, ...response };
  };
  return network;
}

export const forwardRequest: Interceptor = send => send();

export const dropResponse: Interceptor = async send => {
  await send();
  throw new Error('timeout of 10000ms exceeded');
};

export function respondWithError(status: number, code: string, headers = {}): Interceptor {
  return async () => ({ status, headers, data: { code, message: code, fields: [] } });
}

export async function signInAs(
  context: AppContext,
  codeSource: CodeSource,
  email: string,
  displayName?: string,
) {
  await requestSignInCode(context, email);
  const result = await signIn(context, { email, code: await codeSource.readCode(email) });
  if (displayName) await updatePublicProfile(context, { displayName, countryCode: 'DE' });
  return result;
}

/** Inserts one-minute sessions that ended just before now, and returns their ids, oldest first. */
export function insertPendingSessions(
  database: Database,
  sessionCount: number,
  changes: Partial<Session> = {},
) {
  const now = Date.now();
  return Array.from({ length: sessionCount }, (_, index) => {
    const endedAt = changes.endedAt ?? now - sessionCount + index;
    const session: Session = {
      id: randomUUID(),
      kind: 'quick',
      customWorkoutId: null,
      startedAt: endedAt - 60_000,
      endedAt,
      activeSec: 60,
      exerciseCount: 2,
      seed: index,
      localDate: getLocalDate(endedAt),
      countsForStreak: true,
      syncState: 'pending',
      ...changes,
    };
    insertSession(database, session);
    return session.id;
  });
}

/** Returns the number of sessions in each sync state that occurs. */
export function countSyncStates(database: Database) {
  const counts: Record<string, number> = {};
  for (const { syncState } of database.select().from(sessions).all())
    counts[syncState] = (counts[syncState] ?? 0) + 1;
  return counts;
}
