import { useMemo } from 'react';
import { getModeLayout } from '../../../simulator/imaging/modes/stripGeometry';
import { createSectorLayout } from '../../../simulator/imaging/sectorGeometry';
import { useLabSelector } from '../session/LabSessionContext';

/**
 * Where the renderer draws the sector, in points inside the image viewport:
 * `{ apexX, apexY, pointsPerMm, depthMm, width, height }`, or null before the viewport is measured.
 */
export function useSectorLayout() {
  const viewport = useLabSelector(state => state.viewports.sector);
  const mode = useLabSelector(state => state.mode);
  const depthMm = useLabSelector(state => state.depthMm);
  const zoom = useLabSelector(state => state.zoom);
  const zoomCenter = useLabSelector(state => state.zoomCenter);

  return useMemo(() => {
    if (!viewport) {
      return null;
    }
    const { width, height } = getModeLayout(mode, viewport).sector;
    return {
      ...createSectorLayout({ width, height, depthMm, zoom, zoomCenter }),
      depthMm,
      width,
      height,
    };
  }, [viewport, mode, depthMm, zoom, zoomCenter]);
}
