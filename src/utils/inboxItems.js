import { i18n } from '../locales/i18n';
import { formatOpening, formatStay } from './alertLabels';
import { getAuthorName, joinLabels } from './labels';

/**
 * Returns the item's `title`, its `message`, and for a comment or reply its `postTitle`.
 * @param {import('../services/apiTypes').InboxItem} item
 */
export function describeInboxItem({ kind, actor, campsite, details }, currentTime) {
  switch (kind) {
    case 'vacancy':
      return {
        title: i18n.t('inbox.titles.vacancy', { count: details.freeCount, name: campsite.name }),
        message: formatStay(details),
      };
    case 'opening':
    case 'opening_reminder':
      return {
        title: i18n.t(`inbox.titles.${kind}`, { name: campsite.name }),
        message: formatOpening(details.opensAt, currentTime),
      };
    case 'correction':
      return {
        title: i18n.t(`inbox.titles.correction.${details.status}`),
        message: joinLabels([campsite?.name, i18n.t(`corrections.fields.${details.field}`)]),
      };
    default:
      return {
        title: i18n.t(`inbox.titles.${kind}`, { name: getAuthorName(actor) }),
        message: details.excerpt,
        postTitle: details.postTitle,
      };
  }
}

/** Returns the arguments of `navigation.navigate` that open the item. */
export function getInboxItemRoute({ kind, campsite, postId, commentId }) {
  if (kind === 'correction') return ['MyCorrections'];
  return postId
    ? ['PostDetail', { postId, commentId }]
    : ['CampsiteDetail', { campsiteId: campsite.id }];
}
