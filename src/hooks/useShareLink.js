import { DEEP_LINK_PREFIX } from '../config/environment';
import { useAdapters } from '../context/AdaptersContext';

/** Returns `shareLink(title, path)`, where `path` is a route's deep link path. */
export function useShareLink() {
  const { systemActions } = useAdapters();
  return (title, path) => systemActions.shareMessage(`${title}\n${DEEP_LINK_PREFIX}${path}`);
}
