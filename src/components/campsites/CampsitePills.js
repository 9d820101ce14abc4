import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { EMPTY_FILTERS } from '../../utils/campsiteFilters';
import { listCampsiteTypes } from '../../utils/campsiteLabels';
import Pill from '../common/Pill';

/** The campsite's status and types. Those that `filters` selects are highlighted and come first. */
export default function CampsitePills({ campsite, filters = EMPTY_FILTERS, maxCount }) {
  const { t } = useTranslation();
  const typePills = listCampsiteTypes(campsite).map(({ group, value, label }) => ({
    label,
    color: filters[group].includes(value) ? colors.accentBright : undefined,
  }));
  const pills = [
    campsite.isClosed && { label: t('campsite.closed.badge'), color: colors.danger },
    campsite.isOutdoor && { label: t('attributes.outdoor'), color: colors.success },
    ...sortBy(typePills, (pill) => !pill.color),
  ].filter(Boolean);
  if (pills.length === 0) return null;

  return (
    <View style={layout.wrappingRow}>
      {pills.slice(0, maxCount).map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
    </View>
  );
}
