import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMaxValue, getMinValue } from '../../utils/weatherRules';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';
import OutlookRow, { outlookColumnStyles } from './OutlookRow';
import TableHeader from './TableHeader';

export default function DailyOutlook({ dailyForecasts }) {
  const { t } = useTranslation();
  const temperatureAxis = {
    minTempC: getMinValue(dailyForecasts, 'minTempC'),
    maxTempC: getMaxValue(dailyForecasts, 'maxTempC'),
  };

  return (
    <>
      <SectionHeader title={t('weather.outlook', { dayCount: dailyForecasts.length })} />
      <Card style={styles.card}>
        <TableHeader columnStyles={outlookColumnStyles} />
        <View role="list">
          {dailyForecasts.map((day) => (
            <OutlookRow key={day.date} day={day} temperatureAxis={temperatureAxis} />
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: 14 },
});
