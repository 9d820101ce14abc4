import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenCompose } from '../../hooks/useOpenCompose';
import EmptyState from '../common/EmptyState';
import { COMPOSE_BUTTON_INSET } from './ComposeButton';
import PostList from './PostList';

/** The list of the Community tab. */
export default function PostFeed({ kind, filters, onClearFilters }) {
  const { t } = useTranslation();
  const openCompose = useOpenCompose();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const isPopular = filters.sort === 'popular';
  const isFiltered = isPopular || Boolean(filters.topic ?? filters.maxCookMinutes);

  const emptyStateProps = isFiltered
    ? {
        title: t('community.empty.filtered.title'),
        message: t(`community.empty.filtered.${isPopular ? 'popularMessage' : 'message'}`),
        action: { label: t('community.empty.filtered.action'), onPress: onClearFilters },
      }
    : {
        title: t(`community.empty.${kind}.title`),
        message: t(`community.empty.${kind}.message`),
        action: { label: t(`community.writeAction.${kind}`), onPress: () => openCompose({ kind }) },
      };

  return (
    <PostList
      ref={listRef}
      parameters={{ kind, ...filters }}
      hasOfflineFallback={!isFiltered}
      bottomPadding={COMPOSE_BUTTON_INSET}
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
