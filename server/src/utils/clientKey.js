import ipaddr from 'ipaddr.js';

/**
 * Returns the key under which limits count a client's requests: its IPv4 address, or the /64 prefix
 * of its IPv6 address, because one subscriber can use every address under that prefix.
 */
export function getClientKey(request) {
  // request.ip is undefined after a disconnect, and a proxy can forward any text.
  if (!ipaddr.isValid(request.ip)) return 'unknown';
  const address = ipaddr.process(request.ip);
  if (address.kind() === 'ipv4') return address.toString();
  return `${address.toNormalizedString().split(':', 4).join(':')}::/64`;
}
