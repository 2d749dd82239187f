import type { AxiosAdapter, AxiosInstance, InternalAxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { Account, ErrorCode } from '@/data/api/generated';
import * as schemas from '@/data/api/generated/zod.gen';
import { createHttpClient } from '@/data/api/httpClient';
import { CODE_LENGTH, displayNameSchema, emailSchema } from '@/domain/account/inputs';
import { buildLeaderboard, storeSessions, type FakeUser } from './scores.fake';

const CODE_LIFETIME_MS = 10 * 60 * 1000;
const LIMIT_WINDOW_MS = 60 * 60 * 1000;
const MAX_CODES_PER_WINDOW = 5;

type Reply = { status: number; data?: unknown; headers?: Record<string, string> };
type Request = { body: unknown; params: unknown; token: string };
type Route = (request: Request) => Reply;

export type FakeApi = {
  /** Its adapter answers in memory; no request leaves the process. */
  httpClient: AxiosInstance;
  /** Returns the unused code that was last "mailed" to `email`. */
  readCode: (email: string) => string;
};

const createError = (status: number, code: ErrorCode): Reply => ({
  status,
  data: { code, message: code, fields: [] },
});
const toAccount = ({ sessions, ...account }: FakeUser): Account => account;
const foldName = (name: string | null): string | undefined => name?.normalize('NFKC').toLowerCase();

/** An in-memory server with the routes of openapi.json. `getTime` is the server's clock. */
export function createFakeApi(getTime: () => number = () => Date.now()): FakeApi {
  const usersByEmail = new Map<string, FakeUser>();
  const emailsByToken = new Map<string, string>();
  const codesByEmail = new Map<string, { code: string; expiresAt: number }>();
  const codeRequests: { email: string; time: number }[] = [];
  let idCount = 0;

  const createId = (): string => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;

  function sendCode({ body }: Request): Reply {
    const { email } = z.object({ email: emailSchema }).parse(body);
    const now = getTime();
    const recent = codeRequests.filter(
      row => row.email === email && now - row.time < LIMIT_WINDOW_MS,
    );
    if (recent.length >= MAX_CODES_PER_WINDOW) {
      const delaySec = Math.ceil((recent[0].time + LIMIT_WINDOW_MS - now) / 1000);
      return { ...createError(429, 'rate_limited'), headers: { 'retry-after': String(delaySec) } };
    }
    codeRequests.push({ email, time: now });
    const code = String(Math.floor(Math.random() * 10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    codesByEmail.set(email, { code, expiresAt: now + CODE_LIFETIME_MS });
    return { status: 204 };
  }

  function verifyCode({ body }: Request): Reply {
    const { email, code } = schemas.zCodeVerification.extend({ email: emailSchema }).parse(body);
    const sent = codesByEmail.get(email);
    if (sent?.code !== code || sent.expiresAt <= getTime()) return createError(401, 'invalid_code');
    codesByEmail.delete(email);
    const user = usersByEmail.get(email) ?? {
      userId: createId(),
      email,
      displayName: null,
      countryCode: null,
      sessions: new Map(),
    };
    usersByEmail.set(email, user);
    const token = createId();
    emailsByToken.set(token, email);
    return { status: 200, data: { token, userId: user.userId } };
  }

  function updateAccount(user: FakeUser, { body }: Request): Reply {
    const update = schemas.zAccountUpdate.extend({ displayName: displayNameSchema }).parse(body);
    const isTaken = [...usersByEmail.values()].some(
      other => other !== user && foldName(other.displayName) === foldName(update.displayName),
    );
    if (isTaken) return createError(409, 'display_name_taken');
    return { status: 200, data: toAccount(Object.assign(user, update)) };
  }

  function deleteAccount(user: FakeUser): Reply {
    usersByEmail.delete(user.email);
    for (const [token, email] of emailsByToken)
      if (email === user.email) emailsByToken.delete(token);
    return { status: 204 };
  }

  function requireUser(route: (user: FakeUser, request: Request) => Reply): Route {
    return request => {
      const user = usersByEmail.get(emailsByToken.get(request.token) ?? '');
      return user ? route(user, request) : createError(401, 'unauthorized');
    };
  }

  const routes: Partial<Record<string, Route>> = {
    'get /health': () => ({ status: 200, data: { status: 'ok' } }),
    'post /auth/code': sendCode,
    'post /auth/verify': verifyCode,
    'delete /auth/token': requireUser((_user, { token }) => {
      emailsByToken.delete(token);
      return { status: 204 };
    }),
    'get /me': requireUser(user => ({ status: 200, data: toAccount(user) })),
    'put /me': requireUser(updateAccount),
    'delete /me': requireUser(deleteAccount),
    'post /sessions': requireUser((user, { body }) => {
      const uploads = [schemas.zSessionUploadRequest.parse(body)].flat();
      return { status: 200, data: storeSessions(user, uploads, getTime()) };
    }),
    'get /leaderboard': requireUser((user, { params }) => {
      const { period } = schemas.zLeaderboardQuery.parse(params);
      const users = [...usersByEmail.values()];
      return { status: 200, data: buildLeaderboard(users, user, period, getTime()) };
    }),
  };

  function handleRequest(config: InternalAxiosRequestConfig<unknown>): Reply {
    const route = routes[`${config.method} ${config.url}`];
    if (!route) return createError(404, 'not_found');
    try {
      return route({
        body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
        params: config.params,
        token: String(config.headers.Authorization).replace('Bearer ', ''),
      });
    } catch (error) {
      if (error instanceof z.ZodError) return createError(422, 'validation_failed');
      throw error;
    }
  }

  // Every status resolves, as it does for the app, which sets `validateStatus` to null.
  const adapter: AxiosAdapter = config => {
    const { status, data, headers } = handleRequest(config);
    const date = new Date(getTime()).toUTCString();
    return Promise.resolve({ status, statusText: '', data, headers: { ...headers, date }, config });
  };
  const httpClient = createHttpClient('http://api.invalid');
  httpClient.defaults.adapter = adapter;

  return {
    httpClient,
    readCode: email => {
      const sent = codesByEmail.get(email);
      if (!sent) throw new Error(`No unused code exists for ${email}`);
      return sent.code;
    },
  };
}
