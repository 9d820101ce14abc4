import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { getAuthorName } from '../../utils/labels';
import AppText from '../common/AppText';
import Button from '../common/Button';
import LabelledBlock from '../corrections/LabelledBlock';
import PhotoThumbnails from '../corrections/PhotoThumbnails';

const COLLAPSED_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LENGTH = 280;

/** The reported text under its context. Links stay plain text, since they may be the offence. */
export default function ReportedContent({ targetType, content }) {
  const { t } = useTranslation();
  const { text, photos, post, campsite, context } = content;
  const [isCollapsed, setIsCollapsed] = useState(
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT,
  );
  const parentName = { chat: campsite?.name, comment: post?.title }[targetType];

  return (
    <>
      {Boolean(parentName) && (
        <View style={styles.context}>
          <AppText variant="label" numberOfLines={2}>
            {t(`moderation.reports.parents.${targetType}`, { parentName })}
          </AppText>
          {context.map((entry, index) => (
            <AppText key={index} variant="caption" color={colors.secondaryText} numberOfLines={2}>
              <AppText variant="caption" weight="bold" color={colors.secondaryText}>
                {getAuthorName(entry.author)}
              </AppText>
              {`  ${entry.text}`}
            </AppText>
          ))}
        </View>
      )}
      <LabelledBlock label={t(`moderation.reports.targets.${targetType}`)} tint={colors.danger}>
        {targetType === 'post' && <AppText variant="subtitle">{post.title}</AppText>}
        <AppText numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{text}</AppText>
        {isCollapsed && (
          <Button
            variant="text"
            label={t('moderation.reports.readAll')}
            onPress={() => setIsCollapsed(false)}
          />
        )}
        <PhotoThumbnails photos={photos} />
      </LabelledBlock>
    </>
  );
}

const styles = StyleSheet.create({
  context: {
    gap: spacing.xs,
    paddingLeft: 10,
    borderLeftWidth: 2,
    borderLeftColor: colors.outline,
  },
});
