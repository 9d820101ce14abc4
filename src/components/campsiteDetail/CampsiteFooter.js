import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDialPhone } from '../../hooks/useDialPhone';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import VacancyAlertButton from '../alerts/VacancyAlertButton';
import Button from '../common/Button';
import FooterBar from '../common/FooterBar';

export default function CampsiteFooter({ campsite }) {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage();
  const dialPhone = useDialPhone();

  return (
    <FooterBar style={styles.footer}>
      <VacancyAlertButton campsite={campsite} style={styles.alertButton} />
      {campsite.reservationUrl && (
        <Button
          label={t('campsite.reserve')}
          onPress={() => openWebPage(campsite.reservationUrl)}
          style={styles.primaryButton}
        />
      )}
      {!campsite.reservationUrl && Boolean(campsite.phone) && (
        <Button
          icon="call"
          label={t('campsite.call')}
          onPress={() => dialPhone(campsite.phone)}
          style={styles.primaryButton}
        />
      )}
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  alertButton: { flexGrow: 1, flexShrink: 1 },
  // The shorter label takes most of the free width, which makes the buttons about equal.
  primaryButton: { flexGrow: 20 },
});
