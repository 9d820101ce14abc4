import { groupBy, map } from 'lodash-es';
import { ApiError } from '../../errors.js';

const NOT_FOUND_CODES = {
  post: 'post_not_found',
  comment: 'comment_not_found',
  chat: 'message_not_found',
};

/** Reads and hides posts, comments and chat messages by `{ targetType, targetId }` references. */
export function createReportTargets({ postService, commentService, chatService }) {
  const contentServices = { post: postService, comment: commentService, chat: chatService };

  /**
   * Returns a Map of `{ authorId, content }`, where `content` is the contract's ReportedContent.
   * It includes hidden targets. Deleted targets have no entry.
   */
  async function getTargetsById(transaction, references) {
    const targetMaps = await Promise.all(
      map(groupBy(references, 'targetType'), (group, targetType) =>
        contentServices[targetType].getModerationTargets(map(group, 'targetId'), transaction),
      ),
    );
    return new Map(targetMaps.flatMap((targetMap) => [...targetMap]));
  }

  async function findTarget(transaction, reference) {
    const targetsById = await getTargetsById(transaction, [reference]);
    return targetsById.get(reference.targetId);
  }

  return {
    getTargetsById,

    async getTarget(transaction, { targetType, targetId }) {
      const target = await findTarget(transaction, { targetType, targetId });
      if (target) return target;
      throw new ApiError(NOT_FOUND_CODES[targetType], `No ${targetType} target has id ${targetId}`);
    },

    /** Does nothing when the target is deleted or already in that state. */
    async setTargetHidden(transaction, { targetType, targetId }, isHidden) {
      const target = await findTarget(transaction, { targetType, targetId });
      if (!target || target.content.isHidden === isHidden) return;
      await contentServices[targetType].setHidden(transaction, targetId, isHidden);
    },
  };
}
