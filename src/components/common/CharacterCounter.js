import { useTranslation } from 'react-i18next';
import { colors } from '../../styles/tokens';
import AppText from './AppText';

export default function CharacterCounter({ characterCount, characterLimit }) {
  const { t } = useTranslation();
  return (
    <AppText
      variant="caption"
      align="right"
      color={characterCount > characterLimit ? colors.danger : colors.secondaryText}
    >
      {t('common.characterCount', { characterCount, characterLimit })}
    </AppText>
  );
}
