import { HIGH_PLANK, STANDING, aimLimb, extendPose, mirrorPose, plantFoot } from '..';
import { ARM_BONES } from '../anatomy/bones';
import { SHOULDER_INDEX } from '../anatomy/trunk';
import { LIMB_NAMES } from '../authoring/types';
import { getDistance, getPlanarDistance } from '../math/vector';
import { applyInhalation, getInhalation } from '../motion/breathing';
import { sampleSkeleton } from '../motion/sampleSkeleton';
import { compileTimeline, getTransitionSeconds } from '../motion/timeline';
import {
  ARM_CIRCLE_RADIUS,
  BIRD_DOG,
  BIRD_DOG_REACH,
  JUMPING_JACK,
  PUSH_UP,
  animatePoses,
  createAnimation,
  createArmCircles,
} from './fixtures';

const SAMPLE_COUNT = 80;

function sampleLoop(animation) {
  const timeline = compileTimeline(animation);
  return Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) =>
    sampleSkeleton(timeline, (timeline.durationSeconds * index) / SAMPLE_COUNT),
  );
}

function sampleMidpoint(animation) {
  const timeline = compileTimeline(animation);
  return sampleSkeleton(timeline, getTransitionSeconds(timeline.segments[0], 0.5));
}

/** The ratio of the right wrist's lowest speed to its highest. */
function getSpeedRatio(animation) {
  const wrists = sampleLoop(animation).map(({ rightArm }) => rightArm.end.position);
  const steps = wrists.slice(1).map((wrist, index) => getDistance(wrist, wrists[index]));
  return Math.min(...steps) / Math.max(...steps);
}

describe('sampleSkeleton', () => {
  it('keeps planted palms fixed', () => {
    const wrists = sampleLoop(PUSH_UP).map(({ leftArm }) => leftArm.end.position);
    expect(Math.max(...wrists.map(wrist => getDistance(wrist, wrists[0])))).toBeLessThan(0.05);
  });

  it('preserves bone lengths while a limb leaves the floor', () => {
    for (const { leftArm } of sampleLoop(BIRD_DOG)) {
      expect(getDistance(leftArm.root.position, leftArm.middle.position)).toBeCloseTo(
        ARM_BONES.upperLength,
      );
    }
  });

  it('lifts a foot that steps', () => {
    const step = animatePoses([STANDING, extendPose(STANDING, { leftLeg: plantFoot(40, 11) })]);
    const { leftLeg, rightLeg } = sampleMidpoint(step);
    expect(leftLeg.end.position.y - rightLeg.end.position.y).toBeGreaterThan(5);
  });

  it('plants no limb during a jump', () => {
    const skeleton = sampleMidpoint(JUMPING_JACK);
    expect(LIMB_NAMES.filter(name => skeleton[name].isPlanted)).toEqual([]);
  });

  it('reflects the skeleton of a mirrored pose', () => {
    const wrist = sampleMidpoint(animatePoses([BIRD_DOG_REACH])).leftArm.end.position;
    const mirrored = sampleMidpoint(animatePoses([mirrorPose(BIRD_DOG_REACH)])).rightArm.end
      .position;
    expect(getDistance(mirrored, { ...wrist, z: -wrist.z })).toBeCloseTo(0);
  });
});

describe('a keyframe without a hold', () => {
  it('is passed at an even speed', () => {
    expect(getSpeedRatio(createArmCircles(0))).toBeGreaterThan(0.9);
  });

  it('becomes a stop when it gets a hold', () => {
    expect(getSpeedRatio(createArmCircles(0.1))).toBe(0);
  });

  it('rounds four extremes into a circle', () => {
    for (const { rightArm, spine } of sampleLoop(createArmCircles(0))) {
      const radius = getPlanarDistance(rightArm.end.position, spine[SHOULDER_INDEX].position);
      expect(Math.abs(radius - ARM_CIRCLE_RADIUS)).toBeLessThan(1);
    }
  });

  it('still slows to a stop where the motion reverses', () => {
    const swings = [-30, 60].map(swing => ({
      pose: extendPose(STANDING, { arms: aimLimb(swing) }),
      holdSeconds: 0,
    }));
    expect(getSpeedRatio(createAnimation(swings))).toBeLessThan(0.1);
  });
});

describe('breathing', () => {
  const compileHold = holdSeconds =>
    compileTimeline(createAnimation([{ pose: HIGH_PLANK, holdSeconds }]));

  it('takes whole breaths during a long hold', () => {
    const inhalations = [0, 1.5, 3, 4.5, 6].map(seconds => getInhalation(compileHold(6), seconds));
    expect(inhalations).toEqual([0, 1, 0, 1, 0].map(expected => expect.closeTo(expected)));
  });

  it('is absent from a short hold', () => {
    expect(getInhalation(compileHold(1), 0.5)).toBe(0);
  });

  it('moves the head and leaves every contact in place', () => {
    const exhaled = sampleSkeleton(compileHold(6), 0);
    const inhaled = applyInhalation(exhaled, 1);
    expect(getDistance(inhaled.head.position, exhaled.head.position)).toBeGreaterThan(1);
    for (const name of LIMB_NAMES) expect(inhaled[name].end).toEqual(exhaled[name].end);
  });
});
