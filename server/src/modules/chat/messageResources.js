function toAuthor(id, nickname) {
  return id ? { id, nickname } : null;
}

function toQuote(row) {
  return {
    id: row.replyToId,
    author: toAuthor(row.quoteAuthorId, row.quoteAuthorNickname),
    text: row.quoteHidden ? null : row.quoteText,
    sequence: row.quoteSequence,
    revision: row.quoteRevision,
    hidden: row.quoteHidden,
    deleted: row.quoteDeleted,
  };
}

/** Every response and frame is built here, so hidden text is withheld in one place. */
export function toChatMessage(row) {
  return {
    id: row.id,
    campsiteId: row.campsiteId,
    clientMessageId: row.clientMessageId,
    userId: row.authorId,
    author: toAuthor(row.authorId, row.authorNickname),
    text: row.hidden ? null : row.text,
    replyTo: row.replyToId ? toQuote(row) : null,
    sequence: row.sequence,
    revision: row.revision,
    hidden: row.hidden,
    deleted: row.deleted,
    sentAt: row.sentAt,
  };
}

export function toModerationTarget({ userId, text, hidden, campsite, context }) {
  return {
    authorId: userId,
    content: { text, photos: [], isHidden: hidden, campsite, post: null, context },
  };
}
