import { computePulse } from '../../../../simulator/physiology/periodicCurve';
import { createCurvePath } from '../parts/geometry';
import { Envelope, Label, Stroke } from '../parts/marks';

function OutflowEnvelopes() {
  return (
    <>
      <Stroke d="M12 52 H150 M170 52 H308" color="muted" />
      <Envelope
        d={createCurvePath(
          { left: 32, width: 98, baseline: 52, height: -132 },
          fraction => computePulse(0, 0.45, 1, fraction) ** 0.7,
        )}
      />
      <Envelope
        d="M190 52 Q196 84 214 90 C244 100 258 140 268 184 Q282 150 288 52"
        color="calliper"
      />
      <Label at={[81, 30]} text="Aortic stenosis" isStrong />
      <Label at={[239, 30]} text="Obstructive HCM" isStrong />
      <Label at={[81, 206]} text={'Fixed:\nrounded'} color="accent" />
      <Label at={[239, 206]} text={'Dynamic:\nlate peak'} color="calliper" />
    </>
  );
}

export const OUTFLOW_ENVELOPES = {
  id: 'outflow-envelopes',
  description:
    'Two CW traces. Aortic stenosis gives a rounded envelope that peaks in mid-systole. Dynamic obstruction gives a dagger shape that peaks late.',
  Drawing: OutflowEnvelopes,
};
