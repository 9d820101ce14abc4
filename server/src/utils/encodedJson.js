import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const compressWithGzip = promisify(gzip);

/** Serializes, compresses and hashes a large body once, for every client that requests it. */
export async function encodeJson(body) {
  const json = Buffer.from(JSON.stringify(body));
  return {
    json,
    gzippedJson: await compressWithGzip(json),
    etag: `W/"${hash('sha1', json, 'base64url')}"`,
  };
}

/** Express answers 304 when the request's If-None-Match equals the ETag. */
export function sendEncodedJson(request, response, { json, gzippedJson, etag }) {
  response.type('json').vary('Accept-Encoding').set({ 'Cache-Control': 'no-cache', ETag: etag });
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzippedJson);
  else response.send(json);
}
