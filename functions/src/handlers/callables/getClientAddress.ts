import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address: string): string {
  const omittedGroupCount = IPV6_GROUP_COUNT - address.split(':').filter(Boolean).length;
  const groups = address
    .replace('::', `:${'0:'.repeat(omittedGroupCount)}`)
    .split(':')
    .filter(Boolean);
  return groups.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}

/**
 * The platform appends the address that it saw to X-Forwarded-For; earlier entries come from the client. An IPv6 client
 * can use any address of its /64 network, so only that prefix identifies it.
 */
export function getClientAddress(forwardedFor: string | undefined): string {
  const address = forwardedFor?.split(',').at(-1)?.trim() ?? 'unknown';
  const containsIpv4 = address.includes('.');
  return isIPv6(address) && !containsIpv4 ? getIpv6Prefix(address) : address;
}
