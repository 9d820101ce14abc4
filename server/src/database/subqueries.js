// Each function returns the SQL of a subquery that adds related data to a row, which saves a list
// one round trip. Its argument is a table-qualified column, never input.

/** Selects the Author `{ id, nickname }`, or null for a deleted user. */
export function createAuthorSubquery(userIdColumn) {
  return `(select json_build_object('id', id, 'nickname', nickname) from users
    where id = ${userIdColumn} and deleted_at is null)`;
}

/** Selects `{ id, name }`, or null when `campsiteIdColumn` is null. */
export function createCampsiteSubquery(campsiteIdColumn) {
  return `(select json_build_object('id', id, 'name', name) from campsites
    where id = ${campsiteIdColumn})`;
}

/** Selects the owner's photos in order, as the `{ id, width, height }` that toPhoto takes. */
export function createPhotosSubquery(ownerType, ownerIdColumn) {
  return `(select coalesce(
      json_agg(json_build_object('id', id, 'width', width, 'height', height) order by position), '[]')
    from photos where owner_type = '${ownerType}' and owner_id = ${ownerIdColumn})`;
}

/**
 * Tests whether the viewer, whose id is the SQL parameter, has blocked the user. This subquery
 * runs once, whereas `exists` would rescan blocks for each candidate row.
 */
export function createBlockCondition(userIdColumn) {
  return `(${userIdColumn} in (select blocked_id from blocks where blocker_id = ?)) is true`;
}
