import { useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export const mapMethods = {
  animateCamera: jest.fn(),
  animateToRegion: jest.fn(),
  fitToCoordinates: jest.fn(),
};

export function Marker(props: ViewProps) {
  return <View testID="map-marker" {...props} />;
}

export const Polyline = View;
export const Polygon = View;

export default function MapView({ ref, ...props }: ViewProps & { ref?: Ref<typeof mapMethods> }) {
  useImperativeHandle(ref, () => mapMethods);
  return <View testID="map-view" {...props} />;
}
