import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import DeleteAccountDialog from '../components/account/DeleteAccountDialog';
import InformationPage from '../components/account/InformationPage';
import TopicList from '../components/account/TopicList';
import Button from '../components/common/Button';
import CheckboxRow from '../components/common/CheckboxRow';
import SectionHeader from '../components/common/SectionHeader';
import { useSignIn } from '../context/SignInContext';
import { selectCurrentUser } from '../store/currentUserSlice';

const REMOVED_TOPIC_ICONS = {
  profile: 'person-outline',
  alerts: 'notifications-off-outline',
  plans: 'bookmark-outline',
};
const KEPT_TOPIC_ICONS = { suggestions: 'create-outline' };
const CONTENT_ICON = 'chatbubbles-outline';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { runAsMember } = useSignIn();
  // Null when the session expires while this screen is open.
  const user = useSelector(selectCurrentUser);
  const [deleteContent, setDeleteContent] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <InformationPage
      title={t('account.deletion.title')}
      introduction={t('account.deletion.introduction')}
      footer={
        <>
          <CheckboxRow
            label={t('account.deletion.deleteContent')}
            isChecked={deleteContent}
            onChange={setDeleteContent}
          />
          <Button
            variant="danger"
            label={t('account.deletion.submit')}
            onPress={() => (user ? setIsDialogOpen(true) : runAsMember('expired'))}
          />
        </>
      }
    >
      <SectionHeader title={t('account.deletion.removed')} />
      <TopicList
        keyPrefix="account.deletion.topics"
        iconsByTopic={{
          ...REMOVED_TOPIC_ICONS,
          ...(deleteContent && { removedContent: CONTENT_ICON }),
        }}
      />
      <SectionHeader title={t('account.deletion.kept')} />
      <TopicList
        keyPrefix="account.deletion.topics"
        iconsByTopic={{ ...(!deleteContent && { keptContent: CONTENT_ICON }), ...KEPT_TOPIC_ICONS }}
      />
      <DeleteAccountDialog
        isOpen={isDialogOpen}
        deleteContent={deleteContent}
        onClose={() => setIsDialogOpen(false)}
      />
    </InformationPage>
  );
}
