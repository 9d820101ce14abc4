import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { POST_TOPICS } from '../../config/community';
import { colors } from '../../styles/tokens';
import AppText from '../common/AppText';
import ChipGroup from '../common/ChipGroup';

export default function TopicField({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'topic' }).field;

  return (
    <View style={styles.field}>
      <AppText variant="label" color={colors.secondaryText}>
        {t('community.compose.topic')}
      </AppText>
      <ChipGroup
        values={POST_TOPICS}
        selectedValues={[value]}
        getLabel={(topic) => t(`community.topics.${topic}`)}
        onSelect={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2 },
});
