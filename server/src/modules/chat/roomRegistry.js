/** Tracks this process's sockets by room. */
export function createRoomRegistry() {
  /** A Map of campsiteId to a Map of socket to connection. */
  const rooms = new Map();

  return {
    addSocket(socket, connection) {
      if (!rooms.has(connection.campsiteId)) rooms.set(connection.campsiteId, new Map());
      rooms.get(connection.campsiteId).set(socket, connection);
    },

    removeSocket(socket, { campsiteId }) {
      const room = rooms.get(campsiteId);
      room.delete(socket);
      if (room.size === 0) rooms.delete(campsiteId);
    },

    listRoomSockets(campsiteId) {
      return [...(rooms.get(campsiteId)?.keys() ?? [])];
    },

    listSessionSockets(sessionId) {
      return [...rooms.values()]
        .flatMap((room) => [...room])
        .filter(([, connection]) => connection.sessionId === sessionId)
        .map(([socket]) => socket);
    },

    /** Returns `{ [campsiteId]: count }`. A member with several sockets counts once. */
    countParticipants() {
      const countsByCampsiteId = {};
      for (const [campsiteId, room] of rooms) {
        const participants = [...room].map(([socket, { userId }]) => userId ?? socket);
        countsByCampsiteId[campsiteId] = new Set(participants).size;
      }
      return countsByCampsiteId;
    },
  };
}
