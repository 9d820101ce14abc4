import union from 'lodash/union';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMember } from '../../hooks/useMember';
import { useVacancyAlertForm } from '../../hooks/useVacancyAlertForm';
import { useGetAvailabilityCalendarQuery } from '../../services/alertsApi';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { MAX_NIGHT_COUNT } from '../../utils/alertRules';
import { getStayFreeCount } from '../../utils/stayAvailability';
import Card from '../common/Card';
import ChipGroup from '../common/ChipGroup';
import ErrorState from '../common/ErrorState';
import ListCard from '../common/ListCard';
import Notice from '../common/Notice';
import OfflineBanner from '../common/OfflineBanner';
import SectionHeader from '../common/SectionHeader';
import Stepper from '../common/Stepper';
import AlertSettingRow from './AlertSettingRow';
import NotificationsOffNotice from './NotificationsOffNotice';
import StayCalendar from './StayCalendar';
import VacancyAlertFooter from './VacancyAlertFooter';
import WeeklyRepeatField from './WeeklyRepeatField';

export default function VacancyAlertForm({ campsite }) {
  const { t } = useTranslation();
  const member = useMember();
  const isOnline = useIsOnline();
  const form = useVacancyAlertForm(campsite.id);
  const calendarQuery = useGetAvailabilityCalendarQuery(campsite.id, { refetchOnFocus: true });
  const { values, limits, changeValues } = form;
  const { data: calendar, error, isFetching, refetch } = calendarQuery;

  // An old answer must not be shown as the state right now.
  const isCalendarCurrent = isOnline && Boolean(calendar) && !calendar.isStale && !error;
  const availability = isCalendarCurrent ? calendar.availability : [];
  const isChecking = isFetching && !isCalendarCurrent;

  if (error?.code === 'vacancy_alerts_unsupported')
    return <ErrorState error={error} onRetry={refetch} />;

  return (
    <>
      <OfflineBanner message={t('alerts.setup.offline')} />
      <ScrollView contentContainerStyle={layout.scrollContent}>
        {isOnline && !isCalendarCurrent && !isFetching && (
          <Notice
            message={t('alerts.setup.calendarUnavailable')}
            action={{ label: t('common.retry'), onPress: () => refetch() }}
          />
        )}
        <StayCalendar
          stay={values}
          availability={availability}
          isLoading={isChecking}
          minDate={limits.minDate}
          maxDate={limits.maxDate}
          onSelect={(checkIn) => changeValues({ checkIn })}
        />
        <Card style={styles.nightsCard}>
          <Stepper
            label={t('alerts.setup.nights')}
            value={values.nights}
            min={1}
            max={MAX_NIGHT_COUNT}
            onChange={(nights) => changeValues({ nights })}
          />
        </Card>
        <SectionHeader title={t('alerts.setup.zone')} style={styles.zoneHeader} />
        <ChipGroup
          values={union([null], calendar?.zones, [values.zone])}
          selectedValues={[values.zone]}
          getLabel={(zone) => zone ?? t('alerts.anyZone')}
          onSelect={(zone) => changeValues({ zone })}
        />
        <NotificationsOffNotice kind="vacancy" />
        {limits.maxRepeatCount > 0 && (
          <ListCard>
            <WeeklyRepeatField
              checkIn={values.checkIn}
              repeatCount={values.repeatCount}
              maxRepeatCount={limits.maxRepeatCount}
              onChange={(repeatCount) => changeValues({ repeatCount })}
            />
          </ListCard>
        )}
        {member && (
          <ListCard>
            <AlertSettingRow settingName="nightAlertsOn" />
          </ListCard>
        )}
      </ScrollView>
      <VacancyAlertFooter
        form={form}
        freeCount={getStayFreeCount(availability, values)}
        isChecking={isChecking}
        reservationUrl={campsite.reservationUrl}
      />
    </>
  );
}

const styles = StyleSheet.create({
  nightsCard: { paddingVertical: spacing.sm },
  zoneHeader: { marginTop: spacing.xs, marginBottom: -spacing.sm },
});
