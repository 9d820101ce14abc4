import { hash } from 'node:crypto';

/**
 * Makes PostgreSQL parse the query once per connection, and reuse its plan where it can. Use it
 * for frequent queries with few variants and no `*`, whose columns a migration could change.
 */
export function prepareQuery(builder) {
  return builder.options({ name: hash('sha1', builder.toSQL().sql) });
}
