import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REPORT_REASON_ICONS, REPORT_REASONS } from '../../config/reportReasons';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** A reason is a code, or else the reporter's own words. */
export default function ReportReasonList({ reasons }) {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {reasons.map(({ reason, reportCount }) => {
        const isCode = REPORT_REASONS.includes(reason);
        return (
          <View key={reason} accessible style={layout.compactRow}>
            <Icon
              name={isCode ? REPORT_REASON_ICONS[reason] : 'chatbox-ellipses-outline'}
              size={16}
              color={colors.secondaryText}
            />
            <AppText variant="label" weight="medium" style={layout.fill}>
              {isCode ? t(`reports.reasons.${reason}`) : `“${reason}”`}
            </AppText>
            <AppText variant="label" color={colors.secondaryText}>
              {`× ${reportCount}`}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
});
