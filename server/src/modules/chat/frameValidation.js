import { readFileSync } from 'node:fs';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { once } from 'lodash-es';
import { parse as parseYaml } from 'yaml';
import { ApiError } from '../../errors.js';
import { CONTRACT_PATH } from '../../middleware/contractValidation.js';
import { reviveStorableText } from '../../middleware/requestParsing.js';

const loadContract = once(() => {
  // Strict mode would reject the OpenAPI keywords around the schemas.
  const ajv = addFormats(new Ajv({ discriminator: true, strict: false }));
  return ajv.addSchema(parseYaml(readFileSync(CONTRACT_PATH, 'utf8')), 'contract');
});

/** Returns an Ajv validation function for a schema of openapi.yaml. */
export function getSchemaValidator(schemaName) {
  return loadContract().getSchema(`contract#/components/schemas/${schemaName}`);
}

/** Returns the JSON value of a frame, or throws `invalid_request`. */
export function parseFrame(data) {
  try {
    return JSON.parse(data.toString(), reviveStorableText);
  } catch (error) {
    throw new ApiError('invalid_request', `The frame is not valid JSON: ${error.message}`);
  }
}

export function assertClientFrame(frame) {
  const validateFrame = getSchemaValidator('ChatClientFrame');
  if (validateFrame(frame)) return;
  const [{ instancePath, message }] = validateFrame.errors;
  throw new ApiError('invalid_request', `frame${instancePath} ${message}`);
}
