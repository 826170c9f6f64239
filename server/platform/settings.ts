export interface Settings {
  /** The origin at which people reach the service. Links in mail start with it. */
  publicUrl: string;
  /** Keys the hashes of sign-in codes and whatever is encrypted at rest. */
  secretKey: string;
  /** How many reverse proxies stand in front, to tell clients apart behind them. */
  proxyHops: number;
  npiRegistryUrl: string;
  exclusionListUrl: string;
  /** Printed on every invoice: how a facility pays. */
  paymentInstructions: string;
  /** Whom invoices are from. */
  issuer: { name: string; address?: string };
  /** Who originates direct deposits, as agreed with the bank. */
  originator: { companyName: string; companyId: string; bankName: string; bankRouting: string };
  /** Ties the phone apps to this domain, for passkeys and links. */
  phoneApps: { appleAppId?: string; androidPackage?: string; androidFingerprints: string[] };
  /** Opens `/metrics`, which is off without it. */
  metricsToken?: string;
  /** Shown in Account. */
  supportEmail?: string;
  /** By address: codes that never change, for an app store's reviewer, who cannot read mail. */
  storeReviewCodes?: Map<string, string>;
  /** Present in the demo alone. */
  demo?: {
    signInCode: string;
    /** Multiplies every rate limit, to leave room for load tests. */
    rateLimitFactor: number;
  };
}
