import { isAxiosError } from 'axios';
import { problem } from '@/types/contract';
import type { Failure, Outcome } from '@/types/remote';

/** A call for a file gets its refusal as bytes too. */
function asJson(body: unknown): unknown {
  if (!(body instanceof ArrayBuffer)) return body;
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return undefined;
  }
}

export function toFailure(error: unknown): Failure {
  if (!isAxiosError(error)) throw error;
  const { response, code } = error;
  if (response) {
    const { detail, errors = [] } = problem.safeParse(asJson(response.data)).data ?? {};
    const message =
      errors[0]?.message ?? detail ?? 'The service is briefly unavailable. Try again.';
    return { status: response.status, message, errors };
  }
  return code === 'ECONNABORTED' || code === 'ETIMEDOUT'
    ? { status: 'timeout', message: 'The server is slow to answer. Try again.', errors: [] }
    : { status: 'unreachable', message: 'The server cannot be reached. Try again.', errors: [] };
}

/** True when the server gave no verdict, so that asking again may help. */
export function isTransient({ status }: Failure): boolean {
  return typeof status === 'string' || status >= 502;
}

/** A write to the device, which fails when it is full, as an outcome that a screen can show. */
export function attemptOnDevice(write: Promise<void>): Promise<Outcome<true>> {
  const message = 'This device has no room to keep that. Free some space and try again.';
  return write.then(
    () => ({ data: true }),
    () => ({ error: { status: 507, message, errors: [] } }),
  );
}
