import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CHECKLIST_TEMPLATES } from '../../config/checklistTemplates';
import { colors, radii } from '../../styles/tokens';
import { listTemplateEntries } from '../../utils/checklists';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import Landscape from '../illustrations/Landscape';

export default function TemplateRow({ templateKey, isSelected, onSelect }) {
  const { t } = useTranslation();
  const { scene } = CHECKLIST_TEMPLATES[templateKey];
  const itemCount = listTemplateEntries(templateKey).length;

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={t(`checklists.templates.${templateKey}`)}
      subtitle={t(itemCount > 0 ? 'checklists.itemCount' : 'checklists.blankHint', {
        count: itemCount,
      })}
      onPress={onSelect}
      leading={
        <View aria-hidden style={styles.thumbnail}>
          {scene ? (
            <Landscape scene={scene} seed={templateKey} />
          ) : (
            <Icon name="create-outline" color={colors.accentBright} />
          )}
        </View>
      }
      trailing={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          color={isSelected ? colors.accentBright : colors.secondaryText}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 44,
    height: 44,
    marginVertical: -4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.controlBackground,
    overflow: 'hidden',
  },
});
