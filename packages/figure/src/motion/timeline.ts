import type { FigureAnimation, Pose } from '../authoring/types';
import { getCyclic } from '../math/cyclic';
import { solveTrunk } from '../skeleton/trunkSolver';
import { fitPoseEasings, type PoseEasings } from './passThrough';

/** The hold of one keyframe, followed by the transition to the next. */
export type Segment = {
  /** The keyframe's pose with its trunk solved. */
  pose: Pose;
  nextPose: Pose;
  startSeconds: number;
  holdSeconds: number;
  exitSeconds: number;
  exitJumpHeight: number;
  exitEasings: PoseEasings;
};

export type Timeline = { segments: Segment[]; durationSeconds: number };

const DEFAULT_HOLD_SECONDS = 0.2;
const DEFAULT_MOVE_SECONDS = 1;
/** An authored trunk position is an estimate, so it needs more iterations than an interpolated one. */
const KEYFRAME_SOLVER_ITERATIONS = 2000;

function solvePose(pose: Pose): Pose {
  return { ...pose, ...solveTrunk(pose, pose.origin, pose, KEYFRAME_SOLVER_ITERATIONS) };
}

export function compileTimeline({ keyframes }: FigureAnimation): Timeline {
  const timedPoses = keyframes.map(({ pose, holdSeconds = DEFAULT_HOLD_SECONDS }, index) => {
    const { moveSeconds = DEFAULT_MOVE_SECONDS, jumpHeight = 0 } = getCyclic(keyframes, index + 1);
    return {
      pose: solvePose(pose),
      holdSeconds,
      exitSeconds: moveSeconds,
      exitJumpHeight: jumpHeight,
    };
  });
  const easings = fitPoseEasings(timedPoses);
  const segments: Segment[] = [];
  let startSeconds = 0;
  timedPoses.forEach((timedPose, index) => {
    const nextPose = getCyclic(timedPoses, index + 1).pose;
    segments.push({ ...timedPose, nextPose, startSeconds, exitEasings: easings[index] });
    startSeconds += timedPose.holdSeconds + timedPose.exitSeconds;
  });
  return { segments, durationSeconds: startSeconds };
}

/** The time at which the transition out of `segment` has reached `progress`, from 0 to 1. */
export function getTransitionSeconds(segment: Segment, progress: number): number {
  return segment.startSeconds + segment.holdSeconds + segment.exitSeconds * progress;
}

/** The segment playing at `seconds` of the endless loop, and the time since its start. */
export function findSegment(
  { segments, durationSeconds }: Timeline,
  seconds: number,
): { segment: Segment; elapsedSeconds: number } {
  const loopSeconds = seconds - Math.floor(seconds / durationSeconds) * durationSeconds;
  let index = segments.length - 1;
  while (index > 0 && segments[index].startSeconds > loopSeconds) index -= 1;
  return { segment: segments[index], elapsedSeconds: loopSeconds - segments[index].startSeconds };
}
