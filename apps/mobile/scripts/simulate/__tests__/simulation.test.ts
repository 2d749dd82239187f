import { spawnSync } from 'node:child_process';
import { createConcatScript } from '../audio';
import { parseOptions } from '../options';
import { simulateWorkout } from '../simulation';

const simulateCommandLine = text => simulateWorkout(parseOptions(text.split(' ')));
const listShoutouts = ({ cues }) => cues.filter(({ key }) => key.startsWith('shoutout_'));

const runCommand = text =>
  spawnSync('npm', ['run', '--silent', 'simulate', '--', ...text.split(' ')], { encoding: 'utf8' });

describe('simulateWorkout', () => {
  it('reports the phases in seconds, with the exercise of each work phase', () => {
    const { activeSec, phases } = simulateCommandLine('--kind quick');
    const exercise = {
      id: expect.any(String),
      pattern: expect.any(String),
      level: expect.any(String),
      sided: false,
      posture: expect.any(String),
      tags: expect.any(Array),
    };
    expect({ activeSec, phases }).toEqual({
      activeSec: 60,
      phases: [
        { type: 'getReady', startSec: 0, durationSec: 10 },
        { type: 'work', startSec: 10, durationSec: 25, exercise },
        { type: 'work', startSec: 35, durationSec: 25, exercise },
      ],
    });
  });

  it('stops an infinite workout after --minutes', () => {
    const { phases } = simulateCommandLine('--kind infinite --minutes 12');
    expect(phases.at(-1).startSec + phases.at(-1).durationSec).toBe(720);
  });

  it('has two shoutouts in 12 minutes of an infinite workout', () => {
    expect(listShoutouts(simulateCommandLine('--kind infinite --minutes 12'))).toHaveLength(2);
  });

  it('makes room for --name in the shoutouts', () => {
    const [shortLine] = listShoutouts(simulateCommandLine('--name Al'));
    const [longLine] = listShoutouts(simulateCommandLine('--name Maximiliane'));
    expect(longLine.durationSec).toBeGreaterThan(shortLine.durationSec);
  });

  it('applies --preferences', () => {
    const { phases } = simulateCommandLine('--preferences excludeFloor');
    const postures = phases.flatMap(({ exercise }) => exercise?.posture ?? []);
    expect(new Set(postures)).toEqual(new Set(['standing']));
  });
});

describe('createConcatScript', () => {
  it('gives each clip the time until the next cue', () => {
    const cues = [
      { key: 'get_ready', startSec: 0, durationSec: 0.8 },
      { key: 'count_3', startSec: 7, durationSec: 0.5 },
    ];
    expect(createConcatScript(cues, 'de')).toBe(
      'file file:de/get_ready.mp3\nduration 7.000\nfile file:de/count_3.mp3\nduration 0.500\n',
    );
  });
});

describe('npm run simulate', () => {
  it('prints one JSON line for each consecutive seed', () => {
    const lines = runCommand('--seed 5 --workout-count 2').stdout.trim().split('\n');
    expect(lines.map(line => JSON.parse(line))).toEqual(
      ['--seed 5', '--seed 6'].map(simulateCommandLine),
    );
  });

  it('exits with status 1 and a message for a bad option', () => {
    expect(runCommand('--work-sec 200')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('--work-sec must be an integer from 10 to 180'),
    });
  });
});
