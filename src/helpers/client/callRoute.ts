import axios, { type AxiosRequestConfig } from 'axios';
import { apiPrefix, expectedUserHeader, type RouteContract } from '@/types/contract';
import type { Outcome } from '@/types/remote';
import { serverUrl } from '../device/serverUrl';
import { readToken } from '../device/sessionToken';
import { isTransient, toFailure } from './failure';

export interface RouteInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  idempotencyKey?: string;
  /** Whom the call is for. The server refuses it if someone else has signed in meanwhile. */
  userId?: string;
}

export const apiUrl = serverUrl + apiPrefix;
const http = axios.create({ baseURL: apiUrl, timeout: 10_000 });

export async function authorization(): Promise<Record<string, string>> {
  const token = await readToken();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export async function send<Reply>(config: AxiosRequestConfig): Promise<Outcome<Reply>> {
  try {
    const headers = { ...(await authorization()), ...config.headers };
    return { data: (await http.request<Reply>({ ...config, headers })).data };
  } catch (error) {
    return { error: toFailure(error) };
  }
}

export function callOnce(
  contract: RouteContract,
  input: RouteInput = {},
): Promise<Outcome<unknown>> {
  return send({
    method: contract.method,
    url: contract.path.replace(/:(\w+)/g, (_match, name: string) =>
      encodeURIComponent(input.params?.[name] ?? ''),
    ),
    params: input.query,
    data: contract.method === 'GET' ? undefined : (input.body ?? {}),
    headers: { 'Idempotency-Key': input.idempotencyKey, [expectedUserHeader]: input.userId },
  });
}

/** Calls a route, and once more if it gave no verdict. The idempotency key makes that safe. */
export async function callRoute(
  contract: RouteContract,
  input: RouteInput = {},
): Promise<Outcome<unknown>> {
  const first = await callOnce(contract, input);
  return first.error && isTransient(first.error) ? callOnce(contract, input) : first;
}
