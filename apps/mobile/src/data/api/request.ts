import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { ApiError } from './apiError';
import { zErrorResponse } from './generated/zod.gen';

const MIN_ERROR_STATUS = 300;

/** Without `token`, only the public routes respond. */
export type ApiClient = { httpClient: AxiosInstance; token?: string };

export function parseBody<Body>(schema: ZodType<Body>, response: AxiosResponse<unknown>): Body {
  const { data, error } = schema.safeParse(response.data);
  if (!error) return data;
  throw new ApiError(
    'invalid_response',
    `The ${response.status} response of ${response.config.url} does not match its schema`,
    { cause: error },
  );
}

function createResponseError(response: AxiosResponse<unknown>): ApiError {
  const { code, message } = parseBody(zErrorResponse, response);
  const retryAfterSec = Number(response.headers['retry-after']);
  const retryAt = retryAfterSec > 0 ? Date.now() + retryAfterSec * 1000 : undefined;
  return new ApiError(code, message, { retryAt });
}

/** Resolves with a 2xx response. Every other result is an `ApiError`. */
export async function sendRequest(
  { httpClient, token }: ApiClient,
  config: AxiosRequestConfig,
): Promise<AxiosResponse<unknown>> {
  const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  const response = await httpClient
    .request<unknown>({ ...config, headers, validateStatus: null })
    .catch((cause: unknown) => {
      throw new ApiError('offline', `No response from ${config.url}`, { cause });
    });
  if (response.status >= MIN_ERROR_STATUS) throw createResponseError(response);
  return response;
}

/** Requires a 204, so that the 200 of a captive portal does not pass for success. */
export async function sendCommand(client: ApiClient, config: AxiosRequestConfig): Promise<void> {
  const { status } = await sendRequest(client, config);
  if (status !== 204)
    throw new ApiError('invalid_response', `Expected status 204 from ${config.url}, got ${status}`);
}
