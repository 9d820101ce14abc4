import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { POST_KINDS } from '../../config/community';
import { spacing } from '../../styles/tokens';
import SegmentedControl from '../common/SegmentedControl';

export default function PostKindTabs({ kind, onSelect }) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      segments={POST_KINDS.map((value) => ({ value, label: t(`community.kinds.${value}`) }))}
      selectedValue={kind}
      onSelect={onSelect}
      style={styles.tabs}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.gutter },
});
