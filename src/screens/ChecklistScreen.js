import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChecklistEditor from '../components/checklists/ChecklistEditor';
import ChecklistOptions from '../components/checklists/ChecklistOptions';
import ComposerScreen from '../components/common/ComposerScreen';
import ErrorState from '../components/common/ErrorState';
import IconButton from '../components/common/IconButton';
import OfflineBanner from '../components/common/OfflineBanner';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import { useRetainedValue } from '../hooks/useRetainedValue';
import { useRouteChecklist } from '../hooks/useRouteChecklist';

const NOT_FOUND_ERROR = { status: 404, code: 'not_found' };

export default function ChecklistScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const storedChecklist = useRouteChecklist(route.params.checklistId);
  const retainedChecklist = useRetainedValue(storedChecklist);
  // A checklist that was just deleted stays visible while the screen slides away.
  const checklist = useIsFocused() ? storedChecklist : retainedChecklist;

  if (!checklist) {
    return (
      <Screen>
        <ScreenHeader title={t('checklists.subtitle')} />
        <ErrorState error={NOT_FOUND_ERROR} />
      </Screen>
    );
  }

  return (
    <ComposerScreen>
      <ScreenHeader title={checklist.title} subtitle={t('checklists.subtitle')}>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.moreOptions')}
          onPress={() => setAreOptionsOpen(true)}
        />
      </ScreenHeader>
      <OfflineBanner message={t('checklists.offline')} />
      <ChecklistEditor checklist={checklist} />
      <ChecklistOptions
        checklist={checklist}
        isOpen={areOptionsOpen}
        onClose={() => setAreOptionsOpen(false)}
        onDeleted={() => navigation.goBack()}
      />
    </ComposerScreen>
  );
}
