import { useTranslation } from 'react-i18next';
import CampsitePicker from '../components/campsites/CampsitePicker';
import IconButton from '../components/common/IconButton';
import ModeratorScreen from '../components/moderation/ModeratorScreen';

export default function CampsiteCatalogueScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ModeratorScreen
      title={t('moderation.screens.CampsiteCatalogue')}
      subtitle={t('moderation.editor.chooseCampsite')}
      headerControl={
        <IconButton
          variant="accent"
          icon="add"
          label={t('moderation.editor.newTitle')}
          onPress={() => navigation.navigate('CampsiteEditor')}
        />
      }
    >
      <CampsitePicker
        onSelect={(campsite) => navigation.navigate('CampsiteEditor', { campsiteId: campsite.id })}
      />
    </ModeratorScreen>
  );
}
