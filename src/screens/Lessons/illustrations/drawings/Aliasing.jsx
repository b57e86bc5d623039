import { Envelope, Label, Shape, Stroke } from '../parts/marks';

function Aliasing() {
  return (
    <>
      <Shape
        d="M14 48 H150 V192 H14 Z M170 48 H306 V192 H170 Z"
        color="panel"
      />
      <Envelope d="M44 120 Q52 166 60 192 H102 Q112 164 122 120" />
      <Envelope d="M60 48 Q70 84 80 84 T102 48" color="calliper" />
      <Envelope d="M200 70 Q208 116 216 142 Q226 178 236 178 T258 142 Q268 114 278 70" />
      <Stroke d="M14 120 H150 M170 70 H306" color="ink" />
      <Stroke
        d="M14 48 H150 M14 192 H150 M170 192 H306"
        color="towards"
        isDashed
      />
      <Label at={[82, 26]} text="Aliased" isStrong />
      <Label at={[238, 26]} text="Baseline moved up" isStrong />
      <Label at={[82, 100]} text="Wrapped tip" color="calliper" />
      <Label at={[160, 210]} text="Nyquist limit" color="towards" />
    </>
  );
}

export const ALIASING = {
  id: 'aliasing',
  description:
    'On the left, a trace passes the lower limit and its tip reappears at the top. On the right, the baseline has been moved up and the whole trace fits.',
  Drawing: Aliasing,
};
