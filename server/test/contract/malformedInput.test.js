import { cloneDeep, set } from 'lodash-es';
import { expect, test } from 'vitest';
import { requestAs, setUpTestServer, startTestServer, testServer } from '../support/testServer.js';
import { createTestModerator } from '../support/userFactories.js';
import { OPERATIONS, resolveReference, sendSample } from './operations.js';

setUpTestServer();

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const MALFORMED_VALUES = [
  '',
  ' ',
  "%_\\' or 1=1 --?",
  'a\0b',
  '캠'.repeat(1500),
  UNKNOWN_ID,
  '2027-02-30',
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  '2027-06-30T23:59:60Z',
  -1,
  1.5,
  1e20,
  null,
  [null],
  {},
];
const MALFORMED_CURSORS = [
  [1e20],
  [1e300, UNKNOWN_ID],
  ['\0', UNKNOWN_ID],
  [{}, {}, {}],
  'text',
].map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

/** Returns the path of every property and first array item below `schemaOrReference`. */
function listFieldPaths(schemaOrReference, parentPath) {
  const { properties = {}, items } = resolveReference(schemaOrReference) ?? {};
  return Object.entries(items ? [items] : properties).flatMap(([key, schema]) => {
    const path = `${parentPath}.${key}`;
    return [path, ...listFieldPaths(schema, path)];
  });
}

function listInputPaths({ parameters, bodySchema }) {
  return [
    ...parameters.map(({ name }) => `parameters.${name}`),
    ...listFieldPaths(bodySchema, 'body'),
  ];
}

const operationsWithInput = OPERATIONS.filter((operation) => listInputPaths(operation).length > 0);

test.each(operationsWithInput)(
  '$operationId never returns 500 for a malformed value',
  async (operation) => {
    const server = await startTestServer({
      config: { ...testServer.config, writeRequestsPerMinute: 10_000 },
    });
    const caller = await createTestModerator();
    const sample = await operation.createSample(caller);
    const failures = [];

    for (const path of listInputPaths(operation)) {
      for (const value of path === 'parameters.cursor'
        ? [...MALFORMED_VALUES, ...MALFORMED_CURSORS]
        : MALFORMED_VALUES) {
        const response = await sendSample(
          requestAs(caller, server),
          operation,
          set(cloneDeep(sample), path, value),
        );
        if (response.status === 500) failures.push({ path, value });
      }
    }

    expect(failures).toEqual([]);
  },
);
