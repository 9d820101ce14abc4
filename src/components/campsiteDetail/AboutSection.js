import truncate from 'lodash/truncate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDialPhone } from '../../hooks/useDialPhone';
import { colors, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';

const EXCERPT_OPTIONS = { length: 160, separator: ' ', omission: '…' };

/** The tagline, description and phone number. Renders nothing when the campsite has none. */
export default function AboutSection({ campsite }) {
  const { t } = useTranslation();
  const dialPhone = useDialPhone();
  const [isExpanded, setIsExpanded] = useState(false);
  const { tagline, description, phone } = campsite;
  if (!tagline && !description && !phone) return null;

  const excerpt = description && truncate(description, EXCERPT_OPTIONS);

  return (
    <>
      <SectionHeader title={t('campsite.about.title')} />
      <ListCard>
        {Boolean(tagline || description) && (
          <View style={styles.text}>
            {Boolean(tagline) && <AppText variant="subtitle">{tagline}</AppText>}
            {Boolean(description) && description !== tagline && (
              <AppText selectable color={colors.secondaryText} style={styles.description}>
                {isExpanded ? description : excerpt}
              </AppText>
            )}
            {excerpt !== description && (
              <Button
                variant="text"
                label={t(isExpanded ? 'campsite.about.showLess' : 'campsite.about.readMore')}
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
                style={styles.toggle}
              />
            )}
          </View>
        )}
        {Boolean(phone) && (
          <ListRow
            icon="call-outline"
            title={phone}
            aria-label={t('campsite.about.call', { phone })}
            onPress={() => dialPhone(phone)}
          />
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: 6, padding: spacing.lg },
  description: { lineHeight: 22 },
  toggle: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginVertical: -10 },
});
