import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Views that expose the props of react-native-maps' components, and spies for their commands. */
export function createFakeMap() {
  const cameraCommands = { animateToRegion: jest.fn(), animateCamera: jest.fn() };
  const redrawMarker = jest.fn();

  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => cameraCommands);
    return <View testID="map-view" {...props} />;
  }

  /** `redrawMarker` receives the label that the marker has when it is redrawn. */
  function Marker({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      redraw: () => redrawMarker(props.children.props['aria-label']),
    }));
    return <View testID="map-marker" {...props} />;
  }

  function UrlTile(props) {
    return <View testID="map-tile-layer" {...props} />;
  }

  return { MapView, Marker, UrlTile, ...cameraCommands, redrawMarker };
}
