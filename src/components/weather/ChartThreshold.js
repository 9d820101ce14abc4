import { useTranslation } from 'react-i18next';
import { G, Line, Rect, Text } from 'react-native-svg';
import { colors, fonts } from '../../styles/tokens';
import { STRONG_GUST_THRESHOLD_MPS } from '../../utils/weatherRules';

const LABEL_WIDTH = 46;
const LABEL_HEIGHT = 16;

/** The strong-gust line. A dark line under the dashes keeps them visible on the red gust area. */
export default function ChartThreshold({ geometry: { width, getY } }) {
  const { t } = useTranslation();
  const labelX = width - LABEL_WIDTH;

  return (
    <G transform={`translate(0 ${getY(STRONG_GUST_THRESHOLD_MPS)})`}>
      <Line x2={labelX} stroke={colors.cardBackground} strokeWidth={1.5} />
      <Line x2={labelX} stroke={colors.danger} strokeWidth={1.5} strokeDasharray="3 4" />
      <Rect
        x={labelX}
        y={-LABEL_HEIGHT / 2}
        width={LABEL_WIDTH}
        height={LABEL_HEIGHT}
        rx={LABEL_HEIGHT / 2}
        fill={colors.cardBackground}
        fillOpacity={0.85}
      />
      <Text
        x={labelX + LABEL_WIDTH / 2}
        y={4}
        textAnchor="middle"
        fontSize={11}
        fill={colors.danger}
        {...fonts.semiBold}
      >
        {`${STRONG_GUST_THRESHOLD_MPS} ${t('weather.units.speed')}`}
      </Text>
    </G>
  );
}
