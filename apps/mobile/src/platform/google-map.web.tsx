import { LIMITS } from '@field-service/domain';
import { APIProvider, Circle, Map as MapView, Marker } from '@vis.gl/react-google-maps';
import { type ReactElement, useEffect } from 'react';
import { boundsOf, type MapProps } from './map-view';

export default function GoogleMap({ apiKey, pin, fix, onShown, onFailure }: MapProps): ReactElement {
  useEffect(() => {
    // Google reports a refused key only by calling a global function of this name.
    Object.assign(window, { gm_authFailure: onFailure });
  }, [onFailure]);
  return (
    <APIProvider apiKey={apiKey} onError={onFailure}>
      <MapView
        defaultBounds={boundsOf({ pin, fix })}
        disableDefaultUI
        zoomControl
        gestureHandling="cooperative"
        onTilesLoaded={onShown}
      >
        {pin && <Marker position={pin} />}
        {pin && (
          <Circle
            center={pin}
            radius={LIMITS.offSiteM}
            strokeColor="#32288F"
            strokeWeight={1}
            fillColor="#32288F"
            fillOpacity={0.1}
          />
        )}
        {fix && <Marker position={{ lat: fix.lat, lng: fix.lng }} label="●" />}
      </MapView>
    </APIProvider>
  );
}
