import { readFileSync } from 'node:fs';
import { get } from 'lodash-es';
import { parse } from 'yaml';
import { CONTRACT_PATH } from '../../src/middleware/contractValidation.js';
import { SAMPLE_FACTORIES_BY_ACCESS } from './operationSamples.js';

const contract = parse(readFileSync(CONTRACT_PATH, 'utf8'));

export function resolveReference(node) {
  return node?.$ref ? resolveReference(get(contract, node.$ref.split('/').slice(1))) : node;
}

function toOperation(path, method, { operationId, security, parameters = [], requestBody }) {
  const access = Object.keys(SAMPLE_FACTORIES_BY_ACCESS).find(
    (key) => operationId in SAMPLE_FACTORIES_BY_ACCESS[key],
  );
  if (!access) throw new Error(`operationSamples.js has no sample for ${operationId}`);
  return {
    operationId,
    path,
    method,
    security,
    access,
    parameters: parameters.map(resolveReference),
    bodySchema: resolveReference(requestBody)?.content['application/json']?.schema,
    createSample: SAMPLE_FACTORIES_BY_ACCESS[access][operationId],
  };
}

/** Every operation in openapi.yaml. */
export const OPERATIONS = Object.entries(contract.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, definition]) => toOperation(path, method, definition)),
);

export function sendSample(agent, operation, { parameters = {}, body }) {
  const encodeParameter = (name) => encodeURIComponent(parameters[name]);
  const request = agent[operation.method](
    operation.path.replace(/{(\w+)}/g, (_match, name) => encodeParameter(name)),
  );
  for (const { name, in: location } of operation.parameters) {
    if (!(name in parameters)) continue;
    if (location === 'query') request.query(`${name}=${encodeParameter(name)}`);
    if (location === 'header') request.set(name, encodeParameter(name));
  }
  return request.type(Buffer.isBuffer(body) ? 'image/jpeg' : 'json').send(body);
}
