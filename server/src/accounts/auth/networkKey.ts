import ipaddr from 'ipaddr.js';

/** Returns the rate limit key of a client: its IPv4 address, or its IPv6 /64 network, since it can use any address in that. */
export function getNetworkKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) {
    return ipAddress;
  }
  // Converts an IPv4-mapped IPv6 address to IPv4.
  const address = ipaddr.process(ipAddress);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/64`).toString();
}
