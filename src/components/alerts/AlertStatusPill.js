import { useTranslation } from 'react-i18next';
import { colors } from '../../styles/tokens';
import { formatCountdown } from '../../utils/alertLabels';
import { getOpeningPhase } from '../../utils/alertRules';
import Pill from '../common/Pill';

const COLORS_BY_STATUS = { active: colors.accentBright, triggered: colors.success };

/** The alert's status, or the countdown of an active opening alert. */
export default function AlertStatusPill({ alert, currentTime }) {
  const { t } = useTranslation();
  const opensAt = alert.campsite.reservationOpensAt;
  const hasCountdown =
    alert.kind === 'opening' &&
    alert.status === 'active' &&
    getOpeningPhase(opensAt, currentTime) === 'upcoming';

  return hasCountdown ? (
    <Pill label={formatCountdown(opensAt, currentTime)} color={colors.info} />
  ) : (
    <Pill label={t(`alerts.statuses.${alert.status}`)} color={COLORS_BY_STATUS[alert.status]} />
  );
}
