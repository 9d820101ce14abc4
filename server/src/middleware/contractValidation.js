import { fileURLToPath } from 'node:url';
import OpenApiValidator from 'express-openapi-validator';

export const CONTRACT_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

/** Validates requests against openapi.yaml, coerces parameters and applies their defaults. */
export function createContractValidation({ validateResponses = false } = {}) {
  return OpenApiValidator.middleware({
    apiSpec: CONTRACT_PATH,
    validateResponses,
    // The route guards in authentication.js enforce security.
    validateSecurity: false,
    fileUploader: false,
    // The default mode accepts dates such as 2027-02-30.
    ajvFormats: { mode: 'full' },
  });
}
