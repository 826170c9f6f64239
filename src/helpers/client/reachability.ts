import { serviceRoutes } from '@/types/service';
import { send } from './callRoute';

const answerMilliseconds = 5000;
let asking: Promise<boolean> | undefined;

/** Whether the server itself answers soon. Those who ask at the same time share one call. */
export function isServerReachable(): Promise<boolean> {
  return (asking ??= send({ url: serviceRoutes.health.path, timeout: answerMilliseconds })
    // A hotel's sign-in page answers too.
    .then(({ data }) => serviceRoutes.health.response.safeParse(data).success)
    .finally(() => (asking = undefined)));
}
