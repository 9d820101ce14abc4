import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors } from '../../styles/tokens';
import { PLOT_BOTTOM, PLOT_TOP } from '../../utils/forecastChartGeometry';
import { SERIES_COLORS } from './weatherColors';

const POINT_RADIUS = 6;
const LINE_FIELD_NAMES = ['windSpeed', 'windGust'];

/** Made of views over the plot, so that moving it does not redraw the SVG. */
export default function ChartCursor({ hour, index, geometry }) {
  return (
    <View style={[styles.cursor, { left: geometry.getX(index) - POINT_RADIUS }]}>
      <View style={styles.line} />
      {LINE_FIELD_NAMES.filter((fieldName) => hour[fieldName] !== null).map((fieldName) => (
        <View
          key={fieldName}
          style={[
            styles.point,
            {
              top: geometry.getY(hour[fieldName]) - POINT_RADIUS,
              backgroundColor: SERIES_COLORS[fieldName],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', top: 0, width: 2 * POINT_RADIUS, alignItems: 'center' },
  line: {
    width: 1.5,
    height: PLOT_BOTTOM - PLOT_TOP,
    marginTop: PLOT_TOP,
    backgroundColor: applyOpacity(colors.text, 0.6),
  },
  point: {
    position: 'absolute',
    width: 2 * POINT_RADIUS,
    height: 2 * POINT_RADIUS,
    borderRadius: POINT_RADIUS,
    borderWidth: 2,
    borderColor: colors.surface,
  },
});
