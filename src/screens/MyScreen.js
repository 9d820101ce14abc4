import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import AboutSection from '../components/account/AboutSection';
import AccountSection from '../components/account/AccountSection';
import ActivitySection from '../components/account/ActivitySection';
import GuestCard from '../components/account/GuestCard';
import ProfileCard from '../components/account/ProfileCard';
import SettingsSection from '../components/account/SettingsSection';
import NotificationSettings from '../components/alerts/NotificationSettings';
import OfflineBanner from '../components/common/OfflineBanner';
import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';
import ModerationMenu from '../components/moderation/ModerationMenu';
import { useMember } from '../hooks/useMember';
import { selectToken } from '../store/sessionSlice';
import { layout } from '../styles/layout';

export default function MyScreen() {
  const { t } = useTranslation();
  const member = useMember();
  // A user who has not finished the profile setup is a guest, but can still sign out or leave.
  const isSignedIn = useSelector(selectToken) !== null;
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen edges={['top']}>
      <TabHeader title={t('common.tabs.My')} />
      <OfflineBanner />
      {/* The key returns the list to the top after signing in or out. */}
      <ScrollView key={member?.id} ref={scrollViewRef} contentContainerStyle={layout.scrollContent}>
        {member ? <ProfileCard member={member} /> : <GuestCard />}
        {member && <ModerationMenu />}
        <ActivitySection isMember={Boolean(member)} />
        {member && <NotificationSettings />}
        <SettingsSection />
        <AboutSection />
        {isSignedIn && <AccountSection />}
      </ScrollView>
    </Screen>
  );
}
