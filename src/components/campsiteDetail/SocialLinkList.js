import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../context/SignInContext';
import EmptyState from '../common/EmptyState';
import SocialLinkCard from './SocialLinkCard';

export default function SocialLinkList({ campsite }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAsMember } = useSignIn();

  function suggestLink() {
    runAsMember('correction', () =>
      navigation.navigate('CorrectionForm', { campsiteId: campsite.id, field: 'socialLinks' }),
    );
  }

  if (campsite.socialLinks.length === 0) {
    return (
      <EmptyState
        isCompact
        scene="beach"
        icon="play"
        title={t('campsite.reviews.emptyTitle')}
        message={t('campsite.reviews.emptyMessage')}
        action={{ label: t('campsite.reviews.suggestLink'), onPress: suggestLink }}
      />
    );
  }
  return campsite.socialLinks.map((link, index) => (
    <SocialLinkCard key={index} campsite={campsite} link={link} />
  ));
}
