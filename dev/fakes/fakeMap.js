import FakeMapView from './map/FakeMapView';
import FakeMarker from './map/FakeMarker';

/** The parts of react-native-maps that the app uses. FakeMapView draws its UrlTile children. */
export const fakeMap = { MapView: FakeMapView, Marker: FakeMarker, UrlTile: () => null };
