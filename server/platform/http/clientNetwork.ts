import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Whom a limit counts: an IPv4 address, or an IPv6 /64, since one customer holds all of that. */
export function networkOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}
