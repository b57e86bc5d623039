// Compiles a case's streams (see physiology/streamShapes.js) to one GLSL velocity field.
import { Sphere, Vector3 } from 'three';
import { getDirection } from '../../../physiology/streamShapes';
import { formatScalar, formatVector } from '../../compiler/formatGlsl';
import { compileFieldReads } from '../../shaders/fieldAccess';
import { FIRST_FLOW_ROW } from '../signalTable';

// A stream is at rest beyond this multiple of its radius.
const EDGE_RADII = 1.5;
const BOUNDS_MARGIN_MM = 4;

const FLOW_PRIMITIVES_GLSL = /* glsl */ `
const float PLUG_RADII = .7, EDGE_RADII = ${formatScalar(EDGE_RADII)};
// A segment's influence falls this much faster beyond its ends than sideways.
const float END_FALLOFF = 2.5;

// Where streams overlap, the fastest dominates. flowTraits is (turbulence, fraction of the beam filled).
vec3 flowPoint, weightedVelocity;
vec2 weightedTraits;
float totalWeight, beamRadius, streamSpeedRatio;

void addFlow(vec3 direction, float speed, float turbulence, float radius) {
  float weight = computeSquare(speed * speed);
  weightedVelocity += weight * speed * direction;
  weightedTraits += weight * vec2(turbulence, radius * radius / (radius * radius + beamRadius * beamRadius));
  totalWeight += weight;
}

// Each node is (radius, relative speed, turbulence).
void addSegment(float speed, vec3 start, vec3 axis, float axisLength, vec3 startNode, vec3 endNode, vec3 startDirection, vec3 endDirection) {
  vec3 offset = flowPoint - start;
  float along = dot(offset, axis), inside = clamp(along, 0., axisLength), fraction = inside / axisLength;
  vec3 node = mix(startNode, endNode, fraction);
  // The beam has a width, so it meets a narrow jet that its centre misses.
  float across = max(length(offset - along * axis) - beamRadius, 0.);
  float profile = computeRamp(EDGE_RADII, PLUG_RADII, length(vec2(across, END_FALLOFF * (along - inside))) / node.x);
  addFlow(mix(startDirection, endDirection, fraction), streamSpeedRatio * speed * node.y * profile, node.z, node.x);
}

// Upstream of an orifice, equal flow crosses every hemisphere, so speed falls with distance squared.
void addConvergence(float speed, vec3 orifice, vec3 axis, float radius) {
  vec3 offset = orifice - flowPoint;
  float distanceSquared = dot(offset, offset);
  vec3 aim = offset + radius * axis;
  float upstream = computeRamp(-1.5, 1.5, dot(offset, axis));
  addFlow(aim / max(length(aim), 1e-3), upstream * speed * radius * radius / (radius * radius + 2. * distanceSquared), 0., radius + sqrt(distanceSquared));
}
`;

const COMPARTMENT_CONDITIONS = {
  leftHeart: 'leftHeart <= bloodDistance',
  rightHeart: 'rightHeart <= bloodDistance',
  vessels: 'vessels <= bloodDistance',
};

const formatPoint = vector => formatVector(vector.toArray());
const formatNode = ({ radiusMm, speed, turbulence }) =>
  formatVector([radiusMm, speed, turbulence]);

function compileSegments(nodes) {
  const getTangent = index =>
    getDirection(
      nodes[Math.max(index - 1, 0)].point,
      nodes[Math.min(index + 1, nodes.length - 1)].point,
    );
  return nodes.slice(1).map((end, index) => {
    const start = nodes[index];
    const values = [
      formatPoint(start.point),
      formatPoint(getDirection(start.point, end.point)),
      formatScalar(start.point.distanceTo(end.point)),
      formatNode(start),
      formatNode(end),
      formatPoint(getTangent(index)),
      formatPoint(getTangent(index + 1)),
    ];
    return `addSegment(speed, ${values.join(', ')});`;
  });
}

const compileConvergence = ({ point, direction, radiusMm }) =>
  `addConvergence(speed, ${formatPoint(point)}, ${formatPoint(
    direction,
  )}, ${formatScalar(radiusMm)});`;

/** Convergence is still visible at this multiple of the orifice's radius. */
const CONVERGENCE_RADII = 6;

function getBounds({ nodes, orifice }) {
  const bounds = new Sphere();
  for (const { point, radiusMm } of nodes) {
    bounds.union(new Sphere(new Vector3().copy(point), EDGE_RADII * radiusMm));
  }
  if (orifice) {
    bounds.union(
      new Sphere(orifice.point, CONVERGENCE_RADII * orifice.radiusMm),
    );
  }
  return bounds;
}

function compileStream(stream, flowIds) {
  const { flowId, compartment, nodes, orifice } = stream;
  const { center, radius } = getBounds(stream);
  return `
  if (${
    COMPARTMENT_CONDITIONS[compartment]
  } && distance(flowPoint, ${formatPoint(center)}) < ${formatScalar(
    radius + BOUNDS_MARGIN_MM,
  )}) {
    float speed = readSignal(column, ${
      FIRST_FLOW_ROW + flowIds.indexOf(flowId)
    });
    if (speed != 0.) {
      ${[
        ...compileSegments(nodes),
        orifice ? compileConvergence(orifice) : '',
      ].join('\n      ')}
    }
  }`;
}

/**
 * Declares `sampleFlow`, which reads the B-mode fields at `polar` and the signal table at `column`.
 * Needs COMMON_GLSL, SCAN_GLSL, FIELD_SAMPLERS_GLSL and SIGNAL_GLSL.
 */
export const compileFlow = ({ streams, flowIds }) => /* glsl */ `
${FLOW_PRIMITIVES_GLSL}
uniform sampler2D uGainMap;

struct Flow {
  vec3 velocity;
  float turbulence;
  // Signed distance to the edge of the blood, negative inside it.
  float bloodDistance;
  // Fractions: of the beam that this flow fills, and of the sound that returns.
  float filling, transmission;
};

// The beam has the given radius. offset displaces the streams, and speedRatio scales all but their convergence.
Flow sampleFlow(vec2 polar, int column, float radius, vec3 offset, float speedRatio) {
  ${compileFieldReads([
    'heartBlood',
    'vessels',
    'displacementX',
    'displacementY',
    'displacementZ',
  ])}
  float leftHeart = min(leftVentricleAndAorta, leftAtrium), bloodDistance = min(heartBlood, vessels);
  flowPoint = getBodyPoint(polar) - vec3(displacementX, displacementY, displacementZ) + offset;
  beamRadius = radius;
  streamSpeedRatio = speedRatio;
  // Still blood has this small weight, so the quotients below are always defined.
  totalWeight = 1e-9;
  weightedVelocity = vec3(0.);
  weightedTraits = vec2(0., totalWeight);
  if (bloodDistance < 1.) {${streams
    .map(stream => compileStream(stream, flowIds))
    .join('')}
  }
  vec2 traits = weightedTraits / totalWeight;
  return Flow(weightedVelocity / totalWeight, traits.x, bloodDistance, traits.y, 1. - textureLod(uGainMap, fieldUv, 0.).a);
}
`;
