import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import BackButton from '../components/common/BackButton';
import Screen from '../components/common/Screen';
import SearchField from '../components/common/SearchField';
import PostKindTabs from '../components/community/PostKindTabs';
import PostSearchResults from '../components/community/PostSearchResults';
import { layout } from '../styles/layout';
import { spacing } from '../styles/tokens';

const DEBOUNCE_DELAY_MS = 300;

export default function PostSearchScreen({ route }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(route.params.kind);
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), DEBOUNCE_DELAY_MS);

  return (
    <Screen>
      <View style={styles.header}>
        <View style={[layout.row, layout.gutter]}>
          <BackButton />
          <SearchField
            autoFocus
            value={text}
            onChangeText={setText}
            placeholder={t(`community.search.placeholder.${kind}`)}
            style={layout.fill}
          />
        </View>
        <PostKindTabs kind={kind} onSelect={setKind} />
      </View>
      <PostSearchResults kind={kind} query={query} onSuggestionSelect={setText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.md },
});
