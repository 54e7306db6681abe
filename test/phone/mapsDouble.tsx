// Replaces react-native-maps with views that keep their props, so that tests can fire map events.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const animateToRegion = jest.fn();

export function Marker(props) {
  return <View testID="marker" {...props} />;
}

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View {...props} />;
}
