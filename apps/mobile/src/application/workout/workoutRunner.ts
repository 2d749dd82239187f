import { upsertCheckpoint } from '@/data/local/checkpoints';
import { getLocalDate } from '@/domain/history/localDate';
import type { Checkpoint } from '@/domain/history/session';
import {
  advanceWorkout,
  canSkipPhase,
  canSwapNextExercise,
  createWorkout,
  skipPhase,
  swapNextExercise,
} from '@/domain/workout/engine';
import { getElapsedMs, type ClockReading } from '@/domain/workout/tick';
import type {
  Cue,
  WorkoutKind,
  WorkoutPlan,
  WorkoutState,
  WorkoutUpdate,
} from '@/domain/workout/types';
import {
  useWorkoutStore,
  type AudioSettings,
  type PauseReason,
  type WorkoutControls,
} from '@/stores/workoutStore';
import type { AppContext } from '../context';
import type { Coach } from '../voice/coach';
import { finishWorkout } from './finishWorkout';
import { getRuntimeStatus } from './runtimeStatus';

const CHECKPOINT_INTERVAL_MS = 2000;

export type WorkoutSetup = {
  kind: WorkoutKind;
  customWorkoutId: string | null;
  title: string;
  plan: WorkoutPlan;
};

function readClock(): ClockReading {
  return { monotonicMs: performance.now(), wallClockMs: Date.now() };
}

/**
 * Runs one workout with no component mounted: runtime tick → engine → coach, checkpoint and store.
 * In the `closing` stage the session is saved, and ticks continue until the coach falls silent.
 */
export class WorkoutRunner implements WorkoutControls {
  private readonly sessionId: string;
  private readonly startedAt = Date.now();
  private readonly localDate = getLocalDate(this.startedAt);
  private stage: 'active' | 'closing' | 'released' = 'active';
  private state: WorkoutState;
  private pauseReason: PauseReason | null = null;
  private lastReading = readClock();
  private lastCheckpointMs = 0;
  /** The cues of a phase that was reached by a skip during the pause. */
  private deferredCues: readonly Cue[] = [];

  constructor(
    private readonly context: AppContext,
    private readonly setup: WorkoutSetup,
    private readonly coach: Coach,
    shoutoutsOn: boolean,
  ) {
    const { state, cues } = createWorkout(setup.plan, {
      shoutoutsOn,
      getCueDurationMs: coach.getCueDurationMs,
    });
    this.sessionId = context.randomSource.createId();
    this.state = state;
    context.screenLock.preventSleep();
    context.workoutRuntime.startRuntime(getRuntimeStatus(state.phase, false), {
      onTick: () => this.handleTick(),
      onInterruption: () => this.pause('interruption'),
      onCommand: command => this[command](),
    });
    coach.enqueueCues(cues);
    this.publishSnapshot();
  }

  pause(reason: PauseReason = 'user'): void {
    if (this.stage === 'closing') this.release();
    if (this.stage !== 'active' || this.pauseReason !== null) return;
    this.coach.silence();
    this.writeCheckpoint();
    this.setPauseReason(reason);
  }

  resume(): void {
    if (this.stage !== 'active' || this.pauseReason === null) return;
    this.lastReading = readClock();
    this.setPauseReason(null);
    this.coach.enqueueCues(this.deferredCues);
    this.deferredCues = [];
  }

  skip(): void {
    if (this.stage !== 'active' || !canSkipPhase(this.state)) return;
    this.coach.silence();
    this.applyUpdate(skipPhase(this.state));
  }

  swapNextExercise(): void {
    if (this.stage !== 'active' || !canSwapNextExercise(this.state)) return;
    this.coach.silence();
    this.applyUpdate(swapNextExercise(this.state));
  }

  stop(): void {
    if (this.stage === 'active') this.finish();
    this.release();
  }

  updateAudio({ voiceVolume, duckingOn }: AudioSettings): void {
    this.coach.updateAudio({ volume: voiceVolume, duckingOn });
  }

  release(): void {
    if (this.stage === 'released') return;
    this.stage = 'released';
    this.coach.release();
    this.context.workoutRuntime.stopRuntime();
    this.context.screenLock.allowSleep();
  }

  private handleTick(): void {
    if (this.stage === 'released' || this.pauseReason !== null) return;
    const reading = readClock();
    const elapsedMs = getElapsedMs(this.lastReading, reading);
    if (elapsedMs === null) {
      this.pause('suspension');
      return;
    }
    this.lastReading = reading;
    try {
      this.coach.advanceClock(elapsedMs);
      if (this.stage === 'active') this.applyUpdate(advanceWorkout(this.state, elapsedMs));
      else if (this.coach.isIdle()) this.release();
    } catch (error) {
      console.error(`Workout ${this.sessionId} failed at ${this.state.activeMs} ms`, error);
      this.stop();
    }
  }

  private applyUpdate({ state, cues }: WorkoutUpdate): void {
    const hasPhaseChanged = state.phase !== this.state.phase;
    this.state = state;
    if (this.pauseReason === null) this.coach.enqueueCues(cues);
    else this.deferredCues = cues;
    if (state.isFinished) {
      this.finish();
      // A paused runtime sends no ticks, so the closing lines could never play.
      if (this.pauseReason !== null) this.release();
      return;
    }
    if (hasPhaseChanged) {
      this.context.haptics.playPhaseChange();
      this.updateRuntime();
    }
    if (state.activeMs - this.lastCheckpointMs >= CHECKPOINT_INTERVAL_MS) this.writeCheckpoint();
    this.publishSnapshot();
  }

  private finish(): void {
    this.stage = 'closing';
    this.writeCheckpoint();
    finishWorkout(this.context, this.createCheckpoint(), { wasRecovered: false });
  }

  private setPauseReason(reason: PauseReason | null): void {
    this.pauseReason = reason;
    this.updateRuntime();
    this.publishSnapshot();
  }

  private updateRuntime(): void {
    this.context.workoutRuntime.updateRuntime(
      getRuntimeStatus(this.state.phase, this.pauseReason !== null),
    );
  }

  private createCheckpoint(): Checkpoint {
    return {
      id: this.sessionId,
      kind: this.setup.kind,
      customWorkoutId: this.setup.customWorkoutId,
      seed: this.setup.plan.seed,
      localDate: this.localDate,
      startedAt: this.startedAt,
      endedAt: Math.max(this.startedAt, this.lastReading.wallClockMs),
      activeSec: Math.floor(this.state.activeMs / 1000),
      exerciseCount: this.state.exerciseCount,
      patternCount: this.state.patterns.length,
    };
  }

  /** A failed write does not end the workout: the next one, or the final save, may succeed. */
  private writeCheckpoint(): void {
    this.lastCheckpointMs = this.state.activeMs;
    if (this.state.exerciseCount === 0) return;
    try {
      upsertCheckpoint(this.context.database, this.createCheckpoint());
    } catch (error) {
      console.warn(`Failed to write checkpoint ${this.sessionId}`, error);
    }
  }

  private publishSnapshot(): void {
    const { title, plan } = this.setup;
    const { round, phase, nextExercise, activeMs, totalMs } = this.state;
    useWorkoutStore.setState({
      snapshot: {
        title,
        round,
        roundCount: plan.type === 'custom' ? plan.rounds : 1,
        phase,
        nextExercise,
        activeMs,
        totalMs,
        pauseReason: this.pauseReason,
        canSkip: canSkipPhase(this.state),
        canSwap: canSwapNextExercise(this.state),
      },
    });
  }
}
