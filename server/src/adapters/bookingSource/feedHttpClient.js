import axios from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';

export const MAX_FEED_BYTE_COUNT = 1024 * 1024;
const MAX_REDIRECT_COUNT = 3;

/**
 * Returns an axios client that connects only to public addresses and to `allowedAddresses`
 * (IP addresses or CIDR ranges). The agents check each resolved address, also after a redirect.
 */
export function createFeedHttpClient(allowedAddresses) {
  const agentOptions = { allowIPAddressList: allowedAddresses };
  return axios.create({
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    // With HTTP_PROXY in effect, the agents would check the proxy's address instead of the feed's.
    proxy: false,
    maxRedirects: MAX_REDIRECT_COUNT,
    maxContentLength: MAX_FEED_BYTE_COUNT,
    responseType: 'text',
    headers: { 'User-Agent': 'Pitchlight' },
  });
}
