import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDialPhone } from '../../hooks/useDialPhone';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { spacing } from '../../styles/tokens';
import VacancyAlertButton from '../alerts/VacancyAlertButton';
import Button from '../common/Button';
import FooterBar from '../common/FooterBar';

export default function CampsiteFooter({ campsite }) {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage();
  const dialPhone = useDialPhone();
  const navigation = useNavigation();

  /** Without a booking site, the camper can still ask the campsite or other campers. */
  function getPrimaryAction() {
    const { id: campsiteId, reservationUrl, phone } = campsite;
    if (reservationUrl) {
      return { label: t('campsite.reserve'), onPress: () => openWebPage(reservationUrl) };
    }
    if (phone) return { label: t('campsite.call'), icon: 'call', onPress: () => dialPhone(phone) };
    return {
      label: t('campsite.tabs.chat'),
      icon: 'chatbubbles',
      onPress: () => navigation.navigate('Chat', { campsiteId }),
    };
  }

  return (
    <FooterBar style={styles.footer}>
      <VacancyAlertButton campsite={campsite} style={styles.alertButton} />
      <Button {...getPrimaryAction()} style={styles.primaryButton} />
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  alertButton: { flexGrow: 1, flexShrink: 1 },
  // The shorter label takes most of the free width, which makes the buttons about equal.
  primaryButton: { flexGrow: 20, paddingHorizontal: spacing.md },
});
