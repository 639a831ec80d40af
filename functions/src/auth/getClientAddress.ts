import ipaddr from 'ipaddr.js';

const UNKNOWN_ADDRESS = 'unknown';

/**
 * Returns the rate limit subject for the `X-Forwarded-For` header of a request.
 *
 * The Google front end appends the address of its peer to whatever the client sent, so only the
 * last entry is trustworthy. An IPv6 subscriber controls a whole /64 network.
 */
export function getClientAddress(forwardedFor: string | string[] = ''): string {
  const lastEntry = String(forwardedFor).split(',').at(-1)?.trim();
  if (!lastEntry || !ipaddr.isValid(lastEntry)) return UNKNOWN_ADDRESS;
  const address = ipaddr.process(lastEntry);
  return address.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString()
    : address.toString();
}
