import { createAuthorSubquery, createCampsiteSubquery } from '../../database/subqueries.js';

const QUOTE_SUBQUERY = `(
  select json_build_object(
    'id', id, 'author', ${createAuthorSubquery('quote.user_id')}, 'text', text,
    'sequence', sequence, 'revision', revision, 'hidden', hidden, 'deleted', deleted)
  from chat_messages as quote where id = message.reply_to_id)`;

function selectMessages(database) {
  return database('chatMessages as message').select('*', {
    author: database.raw(createAuthorSubquery('message.user_id')),
    replyTo: database.raw(QUOTE_SUBQUERY),
  });
}

function selectRoomMessages(database, campsiteId, excludedUserIds) {
  return selectMessages(database)
    .where('message.campsiteId', campsiteId)
    .whereRaw('(message.user_id = any(?)) is not true', [excludedUserIds]);
}

export function findMessage(database, messageId) {
  return selectMessages(database).where('message.id', messageId).first();
}

export async function findMessageId(database, conditions) {
  const row = await database('chatMessages').where(conditions).first('id');
  return row?.id;
}

export function listMessagesBackward(database, { campsiteId, excludedUserIds, cursor, limit }) {
  const query = selectRoomMessages(database, campsiteId, excludedUserIds);
  if (cursor !== undefined) query.where('message.sequence', '<', cursor);
  return query.where('message.deleted', false).orderBy('message.sequence', 'desc').limit(limit);
}

export function listMessagesForward(database, { campsiteId, excludedUserIds, cursor = 0, limit }) {
  return selectRoomMessages(database, campsiteId, excludedUserIds)
    .where('message.revision', '>', cursor)
    .orderBy('message.revision')
    .limit(limit);
}

/** Each row's `context` holds up to `contextCount` preceding messages, oldest first. */
export function listMessagesWithContext(database, messageIds, contextCount) {
  const author = createAuthorSubquery('preceding_messages.user_id');
  const context = database.raw(
    `(select coalesce(json_agg(json_build_object('author', ${author}, 'text', text) order by sequence), '[]')
      from (
        select user_id, text, sequence from chat_messages
        where campsite_id = message.campsite_id and sequence < message.sequence and not deleted
        order by sequence desc limit ?
      ) as preceding_messages) as context`,
    [contextCount],
  );
  return database('chatMessages as message')
    .select('id', 'userId', 'text', 'hidden', context)
    .select({ campsite: database.raw(createCampsiteSubquery('message.campsite_id')) })
    .whereIn('id', messageIds)
    .where({ deleted: false });
}

export async function insertMessage(transaction, fields) {
  const [{ id }] = await transaction('chatMessages').insert(fields).returning('id');
  return id;
}

export async function updateMessage(transaction, messageId, changes) {
  await transaction('chatMessages').where({ id: messageId }).update(changes);
}

/** Returns `{ campsiteId, messageIds }` rows, in the order in which their rooms must be locked. */
export function listUserMessageIdsByRoom(transaction, userId) {
  return transaction('chatMessages')
    .select('campsiteId', transaction.raw('array_agg(id) as message_ids'))
    .where({ userId, deleted: false })
    .groupBy('campsiteId')
    .orderBy('campsiteId');
}

/** Erases the messages and gives them consecutive revisions that end at `lastRevision`. */
export async function eraseMessages(transaction, messageIds, lastRevision) {
  await transaction.raw(
    `update chat_messages set text = null, deleted = true, revision = ? + erased.ordinal
     from unnest(?::uuid[]) with ordinality as erased (id, ordinal)
     where chat_messages.id = erased.id`,
    [lastRevision - messageIds.length, messageIds],
  );
}
