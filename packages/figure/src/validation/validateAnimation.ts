import type { FigureAnimation } from '../authoring/types';
import { createCamera } from '../drawing/camera';
import { sampleSkeleton } from '../motion/sampleSkeleton';
import {
  compileTimeline,
  findSegment,
  getTransitionSeconds,
  type Timeline,
} from '../motion/timeline';
import { checkFrame } from './frameRules';
import { checkKeyframe, checkTransitionMidpoint } from './keyframeRules';
import type { Check, Violation } from './types';

type CheckFactory = (seconds: number) => Check;

const FRAME_SECONDS = 1 / 60;
const MIDPOINT_PROGRESS = 0.5;

function checkKeyframes(
  { keyframes }: FigureAnimation,
  timeline: Timeline,
  createCheck: CheckFactory,
): void {
  timeline.segments.forEach((segment, index) => {
    const keyframeSkeleton = sampleSkeleton(timeline, segment.startSeconds);
    checkKeyframe(
      keyframes[index].pose,
      segment,
      keyframeSkeleton,
      createCheck(segment.startSeconds),
    );
    const midpointSeconds = getTransitionSeconds(segment, MIDPOINT_PROGRESS);
    checkTransitionMidpoint(
      segment,
      sampleSkeleton(timeline, midpointSeconds),
      createCheck(midpointSeconds),
    );
  });
}

/** Whether the frame at `seconds` has the same skeleton as the frame before it. */
function isRepeatedFrame(timeline: Timeline, seconds: number): boolean {
  const { segment, elapsedSeconds } = findSegment(timeline, seconds);
  return elapsedSeconds > FRAME_SECONDS && elapsedSeconds < segment.holdSeconds;
}

function checkFrames(
  { cameraYaw, cameraPitch }: FigureAnimation,
  timeline: Timeline,
  createCheck: CheckFactory,
): void {
  const camera = createCamera(cameraYaw, cameraPitch);
  let previous = sampleSkeleton(timeline, -FRAME_SECONDS);
  for (let seconds = 0; seconds < timeline.durationSeconds; seconds += FRAME_SECONDS) {
    if (isRepeatedFrame(timeline, seconds)) continue;
    const skeleton = sampleSkeleton(timeline, seconds);
    checkFrame(skeleton, previous, camera, createCheck(seconds));
    previous = skeleton;
  }
}

/** Returns the worst violation of each rule and subject; none means that `animation` is valid. */
export function validateAnimation(animation: FigureAnimation): Violation[] {
  const worstViolations = new Map<string, Violation>();
  const createCheck: CheckFactory = seconds => (rule, subject, value, limit) => {
    // NaN fails both comparisons, so it is reported.
    if (value <= limit) return;
    const key = `${rule} ${subject}`;
    if (value <= (worstViolations.get(key)?.value ?? limit)) return;
    worstViolations.set(key, { rule, subject, value, limit, seconds });
  };
  const timeline = compileTimeline(animation);
  checkKeyframes(animation, timeline, createCheck);
  checkFrames(animation, timeline, createCheck);
  return [...worstViolations.values()];
}

export function formatViolation({ rule, subject, value, limit, seconds }: Violation): string {
  return `${subject}: ${rule} is ${value.toFixed(1)} (limit ${limit}) at ${seconds.toFixed(2)} s`;
}
