import { LIMITS, type Point } from '@field-service/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { boundsOf, type MapProps } from './map-view';

const at = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

/** The key is built into the app. Without one, Android's map ends the app as soon as it is mounted. */
export default function GoogleMap({ pin, fix, onShown }: MapProps): ReactElement {
  const { north, south, east, west } = boundsOf({ pin, fix });
  const region = {
    latitude: (north + south) / 2,
    longitude: (east + west) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      scrollEnabled={false}
      toolbarEnabled={false}
      onMapLoaded={onShown}
    >
      {pin && <Marker coordinate={at(pin)} />}
      {pin && <Circle center={at(pin)} radius={LIMITS.offSiteM} strokeColor="#32288F" fillColor="#32288F1A" />}
      {fix && <Marker coordinate={at(fix)} pinColor="green" />}
    </MapView>
  );
}
