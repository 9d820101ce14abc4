import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { colors } from '../../styles/tokens';
import Button from '../common/Button';
import Card from '../common/Card';
import CurrentAlertRow from './CurrentAlertRow';

export default function TriggeredAlertCard({ alert, ...rowProps }) {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage();
  const { reservationUrl } = alert.campsite;
  const isTaken = alert.freeCount === 0;

  return (
    <Card tint={isTaken ? undefined : colors.success} style={styles.card}>
      <CurrentAlertRow alert={alert} {...rowProps} />
      {reservationUrl && (
        <Button
          isCompact
          variant={isTaken ? 'secondary' : 'primary'}
          label={t('alerts.reserveNow')}
          onPress={() => openWebPage(reservationUrl)}
          style={styles.reserveButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  reserveButton: { marginHorizontal: 14, marginBottom: 14 },
});
