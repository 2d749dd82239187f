import { parseOptions } from '../options';

const parseCommandLine = text => parseOptions(text.split(' '));

describe('parseOptions', () => {
  it('reads every option', () => {
    const options = parseCommandLine(
      '--kind infinite --minutes 12 --seed 7 --level advanced --language pt-BR --name Lena ' +
        '--work-sec 20 --rest-sec 0 --preferences excludeJumping,excludeFloor --audio out.mp3',
    );
    expect(options).toEqual({
      kind: 'infinite',
      minutes: 12,
      seed: 7,
      workoutCount: 1,
      profileLevel: 'advanced',
      language: 'pt-BR',
      firstName: 'Lena',
      timingOverride: { workSec: 20, restSec: 0 },
      preferences: ['excludeJumping', 'excludeFloor'],
      audioPath: 'out.mp3',
    });
  });

  it('ignores case and padding', () => {
    expect(
      parseOptions(['--language', 'PT-br', '--preferences', 'excludefloor, excludeJumping']),
    ).toMatchObject({
      language: 'pt-BR',
      preferences: ['excludeFloor', 'excludeJumping'],
    });
  });

  it.each([
    ['--kind custom', '--kind must be one of quick, beginner, advanced, infinite, got "custom"'],
    ['--work-sec 200', '--work-sec must be an integer from 10 to 180, got "200"'],
    ['--rest-sec 4.5', '--rest-sec must be an integer from 0 to 120, got "4.5"'],
    ['--minutes 0', '--minutes must be an integer from 1'],
    ['--seed abc', '--seed must be an integer'],
    ['--language it', '--language must be one of en, de'],
    ['--preferences excludeFloor,noJumps', 'got "noJumps"'],
    ['--audio out.mp3 --workout-count 2', '--audio requires --workout-count 1, got 2'],
    ['--duration 5', "Unknown option '--duration'"],
  ])('rejects %s', (commandLine, message) => {
    expect(() => parseCommandLine(commandLine)).toThrow(message);
  });
});
