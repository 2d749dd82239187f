import { ApiError } from './apiError';
import type {
  Account,
  AccountUpdate,
  CodeVerification,
  Credentials,
  Leaderboard,
  LeaderboardPeriod,
  SessionUpload,
  SessionUploadResult,
} from './generated';
import {
  zAccount,
  zCredentials,
  zHealth,
  zLeaderboard,
  zSessionUploadResult,
} from './generated/zod.gen';
import { parseBody, sendCommand, sendRequest, type ApiClient } from './request';

/** Returns the server's time in milliseconds since the epoch, rounded down to a second. */
export async function getServerTime(client: ApiClient): Promise<number> {
  const response = await sendRequest(client, { url: '/health' });
  parseBody(zHealth, response);
  const serverTime = Date.parse(String(response.headers.date));
  if (Number.isNaN(serverTime))
    throw new ApiError('invalid_response', 'The response of /health has no valid Date header');
  return serverTime;
}

export function postCodeRequest(client: ApiClient, email: string): Promise<void> {
  return sendCommand(client, { method: 'POST', url: '/auth/code', data: { email } });
}

export async function postCodeVerification(
  client: ApiClient,
  data: CodeVerification,
): Promise<Credentials> {
  const response = await sendRequest(client, { method: 'POST', url: '/auth/verify', data });
  return parseBody(zCredentials, response);
}

export function deleteToken(client: ApiClient): Promise<void> {
  return sendCommand(client, { method: 'DELETE', url: '/auth/token' });
}

export async function getAccount(client: ApiClient): Promise<Account> {
  return parseBody(zAccount, await sendRequest(client, { url: '/me' }));
}

export async function putAccount(client: ApiClient, data: AccountUpdate): Promise<Account> {
  return parseBody(zAccount, await sendRequest(client, { method: 'PUT', url: '/me', data }));
}

export function deleteAccount(client: ApiClient): Promise<void> {
  return sendCommand(client, { method: 'DELETE', url: '/me' });
}

export async function postSessions(
  client: ApiClient,
  data: SessionUpload[],
): Promise<SessionUploadResult> {
  const response = await sendRequest(client, { method: 'POST', url: '/sessions', data });
  return parseBody(zSessionUploadResult, response);
}

export async function getLeaderboard(
  client: ApiClient,
  period: LeaderboardPeriod,
  signal?: AbortSignal,
): Promise<Leaderboard> {
  const response = await sendRequest(client, { url: '/leaderboard', params: { period }, signal });
  return parseBody(zLeaderboard, response);
}
