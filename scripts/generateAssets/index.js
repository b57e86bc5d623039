// Usage: npm run generate:assets -- [step...] [--only substring]
// Runs the named steps, or all of them, in order. --only limits the media step
// to the ids that contain the substring.
import { parseArgs } from 'node:util';

// A step is loaded when it starts, because it imports what earlier steps wrote.
const STEP_LOADERS = {
  groundTruth: () =>
    require('./groundTruth/generateGroundTruth').generateGroundTruth,
  skin: () => require('./poses/generateSkinHeights').generateSkinHeights,
  poses: () => require('./poses/generateTargetPoses').generateTargetPoses,
  borders: () => require('./borders/generateBorders').generateBorders,
  mannequin: () => require('./models/generateModels').generateMannequinModel,
  heart: () => require('./models/generateModels').generateHeartModel,
  illustrations: () =>
    require('./models/generateIllustrations').generateIllustrations,
  media: () => require('./media/generateMedia').generateMedia,
};

async function generateAssets() {
  const { values: options, positionals } = parseArgs({
    options: { only: { type: 'string', default: '' } },
    allowPositionals: true,
  });
  const stepNames = Object.keys(STEP_LOADERS);
  const unknownName = positionals.find(name => !stepNames.includes(name));
  if (unknownName) {
    throw new Error(
      `Unknown step "${unknownName}"; expected one of: ${stepNames.join(', ')}`,
    );
  }
  for (const name of stepNames) {
    if (positionals.length === 0 || positionals.includes(name)) {
      process.stdout.write(`Generating ${name}\n`);
      await STEP_LOADERS[name]()(options);
    }
  }
}

generateAssets().catch(error => {
  process.stderr.write(`${error.stack}\n`);
  process.exitCode = 1;
});
