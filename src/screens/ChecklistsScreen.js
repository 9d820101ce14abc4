import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ChecklistCardList from '../components/checklists/ChecklistCardList';
import NewChecklistSheet from '../components/checklists/NewChecklistSheet';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import ErrorState from '../components/common/ErrorState';
import FooterBar from '../components/common/FooterBar';
import ListSkeleton from '../components/common/ListSkeleton';
import OfflineBanner from '../components/common/OfflineBanner';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import { useSignIn } from '../context/SignInContext';
import { useMember } from '../hooks/useMember';
import { selectChecklistOwnerState, selectChecklists } from '../store/checklistsSlice';
import { refreshChecklists } from '../store/checklistThunks';
import { layout } from '../styles/layout';

export default function ChecklistsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const member = useMember();
  const { runAsMember } = useSignIn();
  const checklists = useSelector(selectChecklists);
  const { hasSynced, syncError } = useSelector(selectChecklistOwnerState);
  const [isCreating, setIsCreating] = useState(false);

  useEffect(() => {
    dispatch(refreshChecklists());
  }, [dispatch]);

  function renderContent() {
    if (checklists.length > 0) return <ChecklistCardList checklists={checklists} />;
    if (member && !hasSynced) {
      return syncError ? (
        <ErrorState error={syncError} onRetry={() => dispatch(refreshChecklists())} />
      ) : (
        <ListSkeleton rowCount={3} thumbnailSize={64} style={layout.gutter} />
      );
    }
    return (
      <EmptyState
        scene="forest"
        icon="checkmark"
        title={t('checklists.empty.title')}
        message={t('checklists.empty.message')}
        secondaryAction={
          !member && {
            label: t('checklists.empty.signIn'),
            onPress: () => runAsMember('checklist'),
          }
        }
      />
    );
  }

  return (
    <Screen edges={['top']}>
      <ScreenHeader title={t('checklists.title')} />
      <OfflineBanner message={t('checklists.offline')} />
      <View style={layout.fill}>{renderContent()}</View>
      <FooterBar>
        <Button icon="add" label={t('checklists.new')} onPress={() => setIsCreating(true)} />
      </FooterBar>
      <NewChecklistSheet isOpen={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}
