// Where a good operator puts the cursor, the gate or the colour box. A site has its `mode`, the
// `viewIds` that show it (best first), and `getPoint`, which gives its body point at end-diastole.
// A spectral site names its flow and whether that runs towards (1) or away from (-1) the probe.
// An annular site names the parameter of its excursion; any other may give a fixed `scaleMps` and `baselineShift`.
// The first site listed for a view and mode is that view's default.
import { COLOUR_SITES, M_MODE_SITES } from './sites/imagingSites';
import { CW_SITES, PW_SITES, TDI_SITES } from './sites/spectralSites';

export const CURSOR_SITES = Object.entries({
  'm-mode': M_MODE_SITES,
  colour: COLOUR_SITES,
  pw: PW_SITES,
  cw: CW_SITES,
  tdi: TDI_SITES,
}).flatMap(([mode, sites]) =>
  Object.entries(sites).map(([id, site]) => ({ id, mode, ...site })),
);
