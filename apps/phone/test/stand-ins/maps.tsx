import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/* Stands for react-native-maps. Each part keeps its props, for tests to read and fire. */

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => props.onRegionChangeComplete(region),
  }));
  return <View testID="MapView" {...props} />;
}

export const UrlTile = (props) => <View testID="UrlTile" {...props} />;
export const Polygon = (props) => <View testID="Polygon" {...props} />;
export const Marker = (props) => <View testID="Marker" {...props} />;
