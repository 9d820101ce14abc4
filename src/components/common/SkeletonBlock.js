import { View } from 'react-native';
import { colors, radii } from '../../styles/tokens';

export default function SkeletonBlock({ width, height = 13, radius = radii.thumbnail, style }) {
  return (
    <View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.controlBackground },
        style,
      ]}
    />
  );
}
