import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { resolveMediaUrl } from '../../utils/urls';

/** Has exactly the size of the visible photo, from which the Gallery derives its pan limits. */
export default function FittedPhoto({ url, label, onError }) {
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(null);

  return (
    <View style={fitContainer(aspectRatio ?? width / height, { width, height })}>
      {!aspectRatio && (
        <ActivityIndicator color={colors.accentBright} style={StyleSheet.absoluteFill} />
      )}
      <Image
        accessible
        accessibilityLabel={label}
        source={resolveMediaUrl(url)}
        contentFit="contain"
        // A bitmap downscaled to the view would blur when zoomed.
        allowDownscaling={false}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={onError}
        style={layout.fill}
      />
    </View>
  );
}
