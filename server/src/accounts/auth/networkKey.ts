import { isIPv6 } from 'node:net';

const GROUP_COUNT = 8;
const NETWORK_GROUP_COUNT = 4;

/** Returns an IPv4 address unchanged, and the /64 of an IPv6 one, since a client can use any address in it. */
export function getNetworkKey(ipAddress: string): string {
  const isMappedIPv4 = ipAddress.includes('.');
  if (!isIPv6(ipAddress) || isMappedIPv4) {
    return ipAddress;
  }
  const [head = [], tail = []] = ipAddress
    .replace(/%.*/, '')
    .split('::')
    .map(part => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(
    GROUP_COUNT - head.length - tail.length,
  ).fill('0');
  return [...head, ...omittedGroups, ...tail]
    .slice(0, NETWORK_GROUP_COUNT)
    .map(group => parseInt(group, 16).toString(16))
    .join(':');
}
