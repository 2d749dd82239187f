import {
  HIGH_PLANK,
  STANDING,
  SUPINE,
  aimLimb,
  extendPose,
  formatViolation,
  plantFoot,
  plantPalm,
  reachTo,
  validateAnimation,
} from '..';
import * as basePoses from '../authoring/basePoses';
import { BIRD_DOG, JUMPING_JACK, PUSH_UP, animatePoses, createAnimation } from './fixtures';

const stand = override => extendPose(STANDING, override);
const getRules = animation => validateAnimation(animation).map(({ rule }) => rule);

describe('validateAnimation', () => {
  it.each(Object.entries(basePoses))('accepts the base pose %s', (_, pose) => {
    expect(validateAnimation(animatePoses([pose]))).toEqual([]);
  });

  it.each(Object.entries({ PUSH_UP, BIRD_DOG, JUMPING_JACK }))('accepts %s', (_, animation) => {
    expect(validateAnimation(animation)).toEqual([]);
  });

  it.each([
    ['unreachable-target-cm', [extendPose(HIGH_PLANK, { arms: plantPalm(140, 20) })]],
    ['floor-penetration-cm', [extendPose(SUPINE, { arms: aimLimb(-40) })]],
    ['contact-slide-cm', [STANDING, stand({ legs: plantFoot(13, 11) })]],
    ['imbalance-cm', [stand({ x: -50, y: 55, legs: plantFoot(10, 11) })]],
    ['ankle-dorsiflexion-degrees', [stand({ x: 5, y: 45, legs: plantFoot(10, 11) })]],
    ['hip-extension-degrees', [stand({ rightLeg: aimLimb(-70) })]],
    ['hyperextension-degrees', [stand({ rightLeg: aimLimb(30, { bend: -30 }) })]],
    ['flexion-degrees', [stand({ rightLeg: aimLimb(30, { bend: 170 }) })]],
    ['leg-overlap-cm', [stand({ rightLeg: aimLimb(0, { spread: -14 }) })]],
    ['trunk-penetration-percent', [stand({ arms: reachTo(0, -30, 0) })]],
    ['trunk-angle-degrees', [stand({ twist: 90 })]],
    ['solver-correction-cm', [stand({ y: 130 })]],
    ['airborne-without-jump', [STANDING, stand({ legs: plantFoot(10, 40) })]],
    ['origin-change', [STANDING, SUPINE]],
  ])('reports %s', (expectedRule, poses) => {
    expect(getRules(animatePoses(poses))).toContain(expectedRule);
  });

  it('reports a camera that looks along the spine', () => {
    expect(getRules(animatePoses([HIGH_PLANK], 85))).toContain('spine-foreshortening-percent');
  });

  it('reports a transition that is too fast', () => {
    const raisedArms = { pose: stand({ arms: aimLimb(170) }), moveSeconds: 0.1 };
    expect(getRules(createAnimation([{ pose: STANDING }, raisedArms]))).toContain(
      'joint-travel-cm-per-frame',
    );
  });

  it('reports a pose that contains NaN', () => {
    expect(getRules(animatePoses([stand({ arms: aimLimb(NaN) })]))).not.toEqual([]);
  });

  it('keeps only the worst violation of a rule and subject', () => {
    const violations = validateAnimation(
      animatePoses([stand({ twist: 75 }), stand({ twist: 90 })]),
    );
    expect(violations.map(formatViolation)).toEqual([
      'twist: trunk-angle-degrees is 90.0 (limit 70) at 1.20 s',
    ]);
  });
});
