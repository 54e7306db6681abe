import { wrapLongitude, type Position } from '@sumbi/core/places/distance';
import { divIcon, marker as createMarker, type Map as LeafletInstance } from 'leaflet';
import { useLayoutEffect, useState, type ReactNode, type ReactPortal } from 'react';
import { createPortal } from 'react-dom';

interface LeafletMarkerProps {
  map: LeafletInstance;
  position: Position;
  /** Selects the copy of the world to draw in, since Leaflet's longitudes continue past 180°. */
  centerLng: number;
  children: ReactNode;
}

function createContainer(): HTMLElement {
  const container = document.createElement('div');
  container.className = 'absolute -translate-x-1/2 -translate-y-1/2';
  return container;
}

/** Keeps `children` centred on a position of the map. */
export function LeafletMarker({
  map,
  position,
  centerLng,
  children,
}: LeafletMarkerProps): ReactPortal {
  const { lat } = position;
  const lng = wrapLongitude(position.lng, centerLng);
  const [container] = useState(createContainer);
  const [marker] = useState(() => {
    const icon = divIcon({ html: container, iconSize: [0, 0], className: '' });
    return createMarker([lat, lng], { icon, interactive: false, keyboard: false });
  });

  useLayoutEffect(() => {
    marker.setLatLng([lat, lng]);
  }, [marker, lat, lng]);

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  return createPortal(children, container);
}
