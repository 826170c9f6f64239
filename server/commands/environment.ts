import * as z from 'zod';
import { isRoutingNumber } from '@/types/bankDetails';
import { StartupError } from '../platform/problems';
import type { Settings } from '../platform/settings';

const required = (what: string): z.ZodString => z.string(`is missing. Give ${what}.`).trim();

function url(protocol: RegExp, what: string): z.ZodURL {
  return z.url({
    protocol,
    error: ({ input }) => `${input === undefined ? 'is missing' : 'is not valid'}. Give ${what}.`,
  });
}

function wholeNumber(max: number): z.ZodCoercedNumber {
  const message = `must be a whole number up to ${max}.`;
  return z.coerce.number(message).int(message).min(0, message).max(max, message);
}

export const databaseEnvironment = z.object({
  DATABASE_URL: required('a postgres:// URL').regex(
    /^postgres(ql)?:\/\//,
    'must start with postgres://.',
  ),
});

const secretKey = required('the output of: openssl rand -base64 32').min(
  32,
  'must have at least 32 characters.',
);

export const rotationEnvironment = databaseEnvironment
  .extend({ SECRET_KEY: secretKey, NEW_SECRET_KEY: secretKey })
  .refine((given) => given.SECRET_KEY !== given.NEW_SECRET_KEY, {
    path: ['NEW_SECRET_KEY'],
    message: 'must differ from SECRET_KEY.',
  });

/** Runs even when other settings are wrong, so that all complaints come at once. */
function neededWithBucket(name: string, what: string): z.core.$ZodCheck<Record<string, unknown>> {
  return z.refine((given) => !given.S3_BUCKET || !!given[name], {
    path: [name],
    message: `is missing. Give ${what}.`,
    when: () => true,
  });
}

const storeReviewSignIns = z
  .string()
  .toLowerCase()
  .transform((list) => list.trim().split(/[\s,]+/))
  .refine(
    (pairs) => pairs.every((pair) => /^[^@:]+@[^@:]+:(?!(\d)\1{5}|123456)\d{6}$/.test(pair)),
    'must list addresses, each with a colon and six random digits.',
  )
  .transform((pairs) => new Map(pairs.map((pair) => pair.split(':') as [string, string])));

export const serveEnvironment = databaseEnvironment
  .extend({
    PUBLIC_URL: url(/^https?$/, 'the https:// address at which people reach the service')
      .regex(
        /^(https:\/\/[^/]+|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?)\/?$/i,
        'must be https:// and a host name, with no path.',
      )
      .transform((address) => new URL(address).origin),
    SECRET_KEY: secretKey,
    SMTP_URL: url(/^smtps?$/, 'an smtp:// or smtps:// URL'),
    MAIL_FROM: required('the address that mail comes from').includes(
      '@',
      'must hold an e-mail address.',
    ),
    PAYMENT_INSTRUCTIONS: required('the text that tells facilities how to pay an invoice').max(
      1000,
      'may have at most 1,000 characters.',
    ),
    INVOICE_FROM_NAME: z.string().trim().max(120, 'may have at most 120 characters.').default(''),
    INVOICE_FROM_ADDRESS: z.string().trim().max(300, 'may have at most 300 characters.').optional(),
    ACH_COMPANY_NAME: required('your name as the bank knows it').regex(
      /^[ -~]{1,16}$/,
      'must have 1 to 16 plain letters or digits.',
    ),
    ACH_COMPANY_ID: required('the company id from your bank').regex(
      /^[A-Za-z\d]{10}$/,
      'must have 10 letters or digits.',
    ),
    ACH_BANK_NAME: required("your bank's name").regex(
      /^[ -~]{1,23}$/,
      'must have 1 to 23 plain letters or digits.',
    ),
    ACH_BANK_ROUTING: required("your bank's routing number").refine(
      isRoutingNumber,
      'is not a routing number. Check its nine digits.',
    ),
    FILES_DIR: z.string().optional(),
    S3_BUCKET: z.string().default(''),
    S3_REGION: z.string().trim().default(''),
    S3_ENDPOINT: url(/^https?$/, 'an http(s) URL').optional(),
    S3_ACCESS_KEY_ID: z.string().trim().default(''),
    S3_SECRET_ACCESS_KEY: z.string().trim().default(''),
    HOST: z.string().default('0.0.0.0'),
    PORT: wholeNumber(65_535).default(3000),
    PROXY_HOPS: wholeNumber(10).optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error.')
      .default('info'),
    METRICS_TOKEN: z
      .string()
      .regex(/^[!-~]{16,200}$/, 'must have 16 to 200 plain characters, with no spaces.')
      .optional(),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    NPI_REGISTRY_URL: url(/^https?$/, 'an http(s) URL').default(
      'https://npiregistry.cms.hhs.gov/api/',
    ),
    EXCLUSION_LIST_URL: url(/^https?$/, 'an http(s) URL').default(
      'https://oig.hhs.gov/exclusions/downloadables/UPDATED.csv',
    ),
    SUPPORT_EMAIL: z.email('must be an e-mail address.').optional(),
    STORE_REVIEW_SIGN_INS: storeReviewSignIns.optional(),
    APPLE_APP_ID: z.string().optional(),
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_FINGERPRINTS: z
      .string()
      .transform((list) =>
        list
          .toUpperCase()
          .split(/[\s,]+/)
          .filter(Boolean),
      )
      .refine(
        (all) => all.every((one) => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(one)),
        'must list SHA-256 fingerprints, such as AB:CD:….',
      )
      .default([]),
  })
  .refine((given) => !given.FILES_DIR !== !given.S3_BUCKET, {
    path: ['FILES_DIR'],
    message: 'or S3_BUCKET says where files are kept. Give exactly one of them.',
    when: () => true,
  })
  .check(
    neededWithBucket('S3_REGION', "the bucket's region"),
    neededWithBucket('S3_ACCESS_KEY_ID', 'the key for the bucket'),
    neededWithBucket('S3_SECRET_ACCESS_KEY', "that key's secret"),
  );
export type ServeEnvironment = z.infer<typeof serveEnvironment>;

/** Names every setting that is missing or wrong, and never repeats a value. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const { data, error } = schema.safeParse(
    Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== '')),
  );
  if (error)
    throw new StartupError(
      error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'),
    );
  return data;
}

export function settingsFrom(env: ServeEnvironment): Settings {
  return {
    publicUrl: env.PUBLIC_URL,
    secretKey: env.SECRET_KEY,
    // The server speaks plain HTTP, so an https address means that a proxy stands in front.
    proxyHops: env.PROXY_HOPS ?? (env.PUBLIC_URL.startsWith('https:') ? 1 : 0),
    npiRegistryUrl: env.NPI_REGISTRY_URL,
    exclusionListUrl: env.EXCLUSION_LIST_URL,
    paymentInstructions: env.PAYMENT_INSTRUCTIONS,
    issuer: {
      name: env.INVOICE_FROM_NAME || env.ACH_COMPANY_NAME,
      address: env.INVOICE_FROM_ADDRESS,
    },
    originator: {
      companyName: env.ACH_COMPANY_NAME,
      companyId: env.ACH_COMPANY_ID,
      bankName: env.ACH_BANK_NAME,
      bankRouting: env.ACH_BANK_ROUTING,
    },
    metricsToken: env.METRICS_TOKEN,
    supportEmail: env.SUPPORT_EMAIL,
    storeReviewCodes: env.STORE_REVIEW_SIGN_INS,
    phoneApps: {
      appleAppId: env.APPLE_APP_ID,
      androidPackage: env.ANDROID_PACKAGE,
      androidFingerprints: env.ANDROID_FINGERPRINTS,
    },
  };
}
