import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { layout } from '../../styles/layout';
import ChipGroup from '../common/ChipGroup';
import EmptyState from '../common/EmptyState';
import SectionHeader from '../common/SectionHeader';
import PostList from './PostList';

function PostSearchResults({ kind, query, onSuggestionSelect }) {
  const { t } = useTranslation();

  // Aligned to the top, because the keyboard covers the lower half of the screen.
  const suggestions = (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.scrollContent}>
      <EmptyState
        isCompact
        scene="forest"
        icon="search"
        title={
          query ? t('community.search.emptyTitle', { query }) : t(`community.search.open.${kind}`)
        }
        message={t(query ? 'community.search.emptyMessage' : `community.search.hint.${kind}`)}
      />
      <SectionHeader title={t('community.search.suggestionsTitle')} />
      <ChipGroup
        values={t(`community.search.suggestions.${kind}`).split(', ')}
        selectedValues={[]}
        getLabel={(suggestion) => suggestion}
        onSelect={onSuggestionSelect}
      />
    </ScrollView>
  );

  if (query === '') return suggestions;
  return <PostList parameters={{ kind, query }} emptyState={suggestions} />;
}

export default memo(PostSearchResults);
