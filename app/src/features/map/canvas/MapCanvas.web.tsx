import { lazy, Suspense, type ReactElement } from 'react';
import { LoadingState } from '../../../components/states/LoadingState';
import type { MapCanvasProps } from './mapCanvasProps';

const LeafletMap = lazy(() => import('./web/LeafletMap'));

export function MapCanvas(props: MapCanvasProps): ReactElement {
  return (
    <Suspense fallback={<LoadingState />}>
      <LeafletMap {...props} />
    </Suspense>
  );
}
