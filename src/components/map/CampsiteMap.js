import { useRef } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';
import CampsiteMarker from './CampsiteMarker';
import ClusterMarker from './ClusterMarker';
import TiledMap from './TiledMap';
import UserMarker from './UserMarker';

/** Android reports a marker press as a map press too, and iOS can after its double-tap delay. */
const DUPLICATE_PRESS_INTERVAL_MS = 600;

/** `mapItems` is the result of useMapItems, and `values` holds the layer's value by markerIndex. */
export default function CampsiteMap({
  mapItems,
  layer,
  values,
  userPosition,
  onItemPress,
  ...mapProps
}) {
  const { items, selection, pressItem, clearSelection } = mapItems;
  const markerPressTimeRef = useRef(0);

  // A stable handler lets the memoized markers skip the renders that the slider causes.
  const handleItemPress = useStableCallback((item) => {
    markerPressTimeRef.current = Date.now();
    onItemPress();
    pressItem(item);
  });

  function handleMapPress() {
    if (Date.now() - markerPressTimeRef.current > DUPLICATE_PRESS_INTERVAL_MS) clearSelection();
  }

  return (
    <TiledMap onPress={handleMapPress} {...mapProps}>
      {userPosition && <UserMarker position={userPosition} />}
      {items.map((item) =>
        item.campsiteCount ? (
          <ClusterMarker
            key={item.id}
            cluster={item}
            isSelected={item.id === selection?.item.id}
            onPress={handleItemPress}
          />
        ) : (
          <CampsiteMarker
            key={item.id}
            marker={item}
            layer={layer}
            value={values?.[item.markerIndex] ?? null}
            isSelected={item.id === selection?.item.id}
            onPress={handleItemPress}
          />
        ),
      )}
    </TiledMap>
  );
}
