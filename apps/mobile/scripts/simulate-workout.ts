/**
 * Runs the workout engine without a phone and prints one JSON line per workout.
 *
 * Usage: npm run --silent simulate -- --kind beginner --minutes 10 --seed 1
 * docs/workout-rules.md lists the options.
 */
import { resolve } from 'node:path';
import { writeAudioFile } from './simulate/audio';
import { parseOptions } from './simulate/options';
import { simulateWorkout } from './simulate/simulation';

function runSimulations(args: string[]): void {
  const options = parseOptions(args);
  for (let index = 0; index < options.workoutCount; index++) {
    const report = simulateWorkout({ ...options, seed: options.seed + index });
    if (options.audioPath !== null) {
      // npm runs the script in the workspace directory and stores its own in INIT_CWD.
      const outputPath = resolve(String(process.env.INIT_CWD ?? ''), options.audioPath);
      writeAudioFile(report.cues, options.language, outputPath);
    }
    console.log(JSON.stringify(report));
  }
}

try {
  runSimulations(process.argv.slice(2));
} catch (error) {
  console.error(`simulate: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
