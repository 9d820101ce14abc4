import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { languageSelected, selectLanguagePreference } from '../../store/preferencesSlice';
import ActionSheet from '../common/ActionSheet';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';

const LANGUAGE_PREFERENCES = ['device', 'en', 'ko'];

export default function SettingsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const selectedLanguage = useSelector(selectLanguagePreference);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <>
      <SectionHeader title={t('account.settings')} />
      <ListCard>
        <ListRow
          icon="language-outline"
          title={t('account.language.title')}
          value={t(`account.language.${selectedLanguage}`)}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        <ListRow
          icon="key-outline"
          title={t('account.permissions.title')}
          onPress={() => navigation.navigate('Permissions')}
        />
      </ListCard>
      <ActionSheet
        isOpen={isLanguageSheetOpen}
        onClose={() => setIsLanguageSheetOpen(false)}
        title={t('account.language.title')}
        actions={LANGUAGE_PREFERENCES.map((language) => ({
          label: t(`account.language.${language}`),
          isSelected: language === selectedLanguage,
          onPress: () => dispatch(languageSelected(language)),
        }))}
      />
    </>
  );
}
