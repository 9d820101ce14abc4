import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';

/**
 * A custom marker of a fixed size. `anchorY` is the fraction of `height` that lies on `position`.
 * Android shows a bitmap of the view, so `appearanceKey` must change whenever the view does.
 */
export default function MapMarker({
  position,
  width,
  height,
  anchorY = 0.5,
  zIndex,
  appearanceKey,
  label,
  isSelected,
  onPress,
  children,
}) {
  const { Marker } = useAdapters().map;
  const markerRef = useRef(null);
  const [hasLayout, setHasLayout] = useState(false);

  useEffect(() => {
    if (hasLayout) markerRef.current?.redraw();
  }, [hasLayout, appearanceKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      // Android reads anchor, and Apple Maps reads centerOffset.
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * height }}
      zIndex={zIndex}
      tracksViewChanges={!hasLayout}
      onPress={onPress}
    >
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        aria-selected={isSelected}
        collapsable={false}
        onLayout={() => setHasLayout(true)}
        style={[styles.frame, { width, height }]}
      >
        {children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
