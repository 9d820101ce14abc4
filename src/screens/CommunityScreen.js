import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../components/common/IconButton';
import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';
import FeedFilters from '../components/community/FeedFilters';
import PostFeed from '../components/community/PostFeed';
import PostKindTabs from '../components/community/PostKindTabs';

const DEFAULT_FILTERS = { sort: 'latest' };

export default function CommunityScreen({ navigation }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState('board');
  const [filtersByKind, setFiltersByKind] = useState({});
  const filters = filtersByKind[kind] ?? DEFAULT_FILTERS;

  function setFilters(newFilters) {
    setFiltersByKind({ ...filtersByKind, [kind]: newFilters });
  }

  return (
    <Screen edges={['top']}>
      <TabHeader title={t('common.tabs.Community')}>
        <IconButton
          icon="search"
          label={t(`community.search.open.${kind}`)}
          onPress={() => navigation.navigate('PostSearch', { kind })}
        />
      </TabHeader>
      <PostKindTabs kind={kind} onSelect={setKind} />
      <FeedFilters kind={kind} filters={filters} onChange={setFilters} />
      <PostFeed kind={kind} filters={filters} onClearFilters={() => setFilters(DEFAULT_FILTERS)} />
    </Screen>
  );
}
