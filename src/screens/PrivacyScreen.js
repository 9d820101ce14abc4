import { useTranslation } from 'react-i18next';
import InformationPage from '../components/account/InformationPage';
import TopicList from '../components/account/TopicList';

const TOPIC_ICONS = {
  account: 'person-outline',
  content: 'chatbubbles-outline',
  location: 'location-outline',
  photos: 'image-outline',
  device: 'phone-portrait-outline',
  providers: 'globe-outline',
  deletion: 'trash-outline',
};

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <InformationPage
      title={t('account.privacy.title')}
      introduction={t('account.privacy.introduction')}
    >
      <TopicList keyPrefix="account.privacy.topics" iconsByTopic={TOPIC_ICONS} />
    </InformationPage>
  );
}
