import { resolve } from 'node:path';

/** Modules of the checkout that this runs in, so that every record is written by that release. */
const modules = [
  'scripts/localPostgres',
  'server/service',
  'server/accounts/users',
  'server/demo/startDemo',
  'server/demo/seed/people',
  'server/demo/standIns/leieSample',
  'server/platform/installation',
  'server/platform/log',
  'server/platform/postgres',
  'server/verification/exclusions/download',
  'server/verification/exclusions/screening',
  'src/helpers/rules/days',
  'src/helpers/rules/offerForm',
  'src/helpers/rules/postingForm',
  ...'accounts authenticator billing client everyRoute hiring packets sampleFiles socket work'
    .split(' ')
    .map((name) => `__tests__/support/${name}`),
];

const load = (path: string) => import(resolve(`${path}.ts`));

export const release: any = Object.assign({}, ...(await Promise.all(modules.map(load))));
