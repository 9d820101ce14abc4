import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';

export default function BackButton({ variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('common.back')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}
