import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { POST_TOPICS } from '../../config/community';
import { colors, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Chip from '../common/Chip';

const TOPIC_ICONS = {
  knowHow: 'bulb-outline',
  questions: 'help-circle-outline',
  gear: 'flashlight-outline',
  campLife: 'bonfire-outline',
};

export default function TopicField({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'topic' }).field;

  return (
    <View>
      <AppText variant="label" color={colors.secondaryText}>
        {t('community.compose.topic')}
      </AppText>
      <View style={styles.grid}>
        {POST_TOPICS.map((topic) => (
          <View key={topic} style={styles.cell}>
            <Chip
              icon={TOPIC_ICONS[topic]}
              label={t(`community.topics.${topic}`)}
              isSelected={topic === value}
              onPress={() => onChange(topic)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: 2 },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
