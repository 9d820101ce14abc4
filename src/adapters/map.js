import MapView, { Marker, UrlTile } from 'react-native-maps';

export const map = { MapView, Marker, UrlTile };
