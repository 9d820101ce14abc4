export async function getRoomRevision(database, campsiteId) {
  const room = await database('chatRooms').where({ campsiteId }).first('revision');
  return room?.revision ?? 0;
}

/**
 * Returns the room's new revision. The row stays locked until `transaction` ends, so revisions
 * become visible in order and a cursor cannot skip a change that commits late.
 */
export async function incrementRoomRevision(transaction, campsiteId, changeCount = 1) {
  const [{ revision }] = await transaction('chatRooms')
    .insert({ campsiteId, revision: changeCount })
    .onConflict('campsiteId')
    .merge({ revision: transaction.raw('chat_rooms.revision + excluded.revision') })
    .returning('revision');
  return revision;
}
