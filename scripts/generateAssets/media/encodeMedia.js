import { execFileSync } from 'node:child_process';

export const LOOP_FRAME_RATE = 30;

const JPEG_QUANTISER = 5;
const LOOP_RATE_FACTOR = 24;
// The encoder's buffer caps a loop at this size, whatever its length.
const LOOP_BUDGET_KILOBITS = 8 * 250;

function runFfmpeg(pngFrames, outputArguments) {
  const inputArguments =
    `-v error -y -f image2pipe -framerate ${LOOP_FRAME_RATE} -i -`.split(' ');
  execFileSync('ffmpeg', [...inputArguments, '-bitexact', ...outputArguments], {
    input: Buffer.concat(pngFrames),
  });
}

export function encodeJpeg(png, { width, height }, outputPath) {
  const options = `-vf scale=${width}:${height}:flags=area -q:v ${JPEG_QUANTISER} -pix_fmt yuvj420p -update 1`;
  runFfmpeg([png], [...options.split(' '), outputPath]);
}

/** H.264 Main profile in 4:2:0, which every phone decodes in hardware. */
export function encodeLoop(pngFrames, outputPath) {
  const durationSeconds = pngFrames.length / LOOP_FRAME_RATE;
  const bufferKilobits = LOOP_BUDGET_KILOBITS / 4;
  const maxRateKilobits = Math.round(
    (LOOP_BUDGET_KILOBITS - bufferKilobits) / durationSeconds,
  );
  const options = [
    '-c:v libx264 -profile:v main -pix_fmt yuv420p -preset slow',
    `-crf ${LOOP_RATE_FACTOR} -maxrate ${maxRateKilobits}k -bufsize ${bufferKilobits}k`,
    '-movflags +faststart',
  ].join(' ');
  runFfmpeg(pngFrames, [...options.split(' '), outputPath]);
}
