import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenCompose } from '../../hooks/useOpenCompose';
import EmptyState from '../common/EmptyState';
import PostList from './PostList';

/** The list of the Community tab. */
export default function PostFeed({ kind, filters, onClearFilters }) {
  const { t } = useTranslation();
  const openCompose = useOpenCompose();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const isPopular = filters.sort === 'popular';
  const isFiltered = isPopular || Boolean(filters.topic ?? filters.maxCookMinutes);
  const composeParams = { kind, topic: filters.topic };
  const writeAction = {
    label: t(`community.writeAction.${kind}`),
    onPress: () => openCompose(composeParams),
  };

  const emptyStateProps = isFiltered
    ? {
        title: t('community.empty.filtered.title'),
        message: t(`community.empty.filtered.${isPopular ? 'popularMessage' : 'message'}`),
        action: { label: t('community.empty.filtered.action'), onPress: onClearFilters },
        secondaryAction: writeAction,
      }
    : {
        title: t(`community.empty.${kind}.title`),
        message: t(`community.empty.${kind}.message`),
        action: writeAction,
      };

  return (
    <PostList
      ref={listRef}
      parameters={{ kind, ...filters }}
      hasOfflineFallback={!isFiltered}
      composeParams={composeParams}
      emptyState={
        <EmptyState
          scene={kind === 'recipe' ? 'forest' : 'mountain'}
          icon={kind === 'recipe' ? 'restaurant-outline' : 'chatbubbles-outline'}
          {...emptyStateProps}
        />
      }
    />
  );
}
