/** Keeps members' data out of the phone's HTTP cache. A cacheable route overrides the header. */
export function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}
