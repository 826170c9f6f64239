export interface Settings {
  /** The origin at which people reach the service. Links in mail start with it. */
  publicUrl: string;
  /** Keys the hashes of sign-in codes and whatever is encrypted at rest. */
  secretKey: string;
  /** How many reverse proxies stand in front, to tell clients apart behind them. */
  proxyHops: number;
  /** Present in the demo alone. */
  demo?: {
    signInCode: string;
    /** Multiplies every rate limit, to leave room for load tests. */
    rateLimitFactor: number;
  };
}
