function getVisibleText({ text, hidden }) {
  return hidden ? null : text;
}

/** Every response and frame is built here, so hidden text is withheld in one place. */
export function toChatMessage(row) {
  return {
    id: row.id,
    campsiteId: row.campsiteId,
    clientMessageId: row.clientMessageId,
    userId: row.author?.id ?? null,
    author: row.author,
    text: getVisibleText(row),
    replyTo: row.replyTo && { ...row.replyTo, text: getVisibleText(row.replyTo) },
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
