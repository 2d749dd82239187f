import * as fc from 'fast-check';
import { hasExercise } from '@/catalog';
import { editBackup, FORMAT_1_TEXT } from '@testing/storedData';
import { assertProperty } from '@testing/workoutPlans';
import { parseBackup } from '../parseBackup';

const parseText = text => parseBackup(text, hasExercise);

/** Parses the fixture with `value` at `path`, such as "sessions[0].kind". */
function parseWithValue(path, value) {
  const keys = path.match(/\w+/g);
  return parseText(
    editBackup(backup => {
      keys.slice(0, -1).reduce((parent, key) => parent[key], backup)[keys.at(-1)] = value;
    }),
  );
}

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

describe('parseBackup', () => {
  const json = JSON.parse(FORMAT_1_TEXT);

  it.each([
    ['no change', FORMAT_1_TEXT],
    ['CRLF line ends', FORMAT_1_TEXT.replaceAll('\n', '\r\n')],
    ['a byte order mark', `\uFEFF${FORMAT_1_TEXT}`],
    ['tab indentation', JSON.stringify(json, null, '\t')],
    ['no whitespace', JSON.stringify(json)],
    ['another key order', JSON.stringify(json, reverseKeys)],
    ['escaped characters', FORMAT_1_TEXT.replace('ë', '\\u00eb')],
    ['decomposed accents', FORMAT_1_TEXT.normalize('NFD')],
    [
      'uppercase ids',
      editBackup(({ sessions }) => (sessions[0].id = sessions[0].id.toUpperCase())),
    ],
  ])('reads every value of a format 1 file saved with %s', (_, text) => {
    expect(parseText(text)).toMatchObject({ type: 'valid', backup: json });
  });

  it('reports every prefix of a file as truncated', () => {
    const types = Array.from(FORMAT_1_TEXT.trim(), (_, length) =>
      parseText(FORMAT_1_TEXT.slice(0, length)),
    ).map(({ type }) => type);
    expect(new Set(types)).toEqual(new Set(['truncated']));
  });

  it.each(['date,minutes\n2027-01-02,10', '%PDF-1.7', 'null', '[]', '{"version":1}'])(
    'reports %j as another kind of file',
    text => {
      expect(parseText(text)).toEqual({ type: 'notBackup' });
    },
  );

  it('reports a newer format whatever its other fields are', () => {
    expect(parseText('{"format":"repless-backup","version":2}')).toEqual({ type: 'newerFormat' });
  });

  it.each([
    ['version', 0],
    ['exportedAt', 9e15],
    ['sessions', undefined],
    ['settings.firstName', 'a'.repeat(31)],
    ['settings.level', 'both'],
    ['settings.durationMinutes', 7],
    ['settings.preferences[0]', 'excludeAll'],
    ['settings.defaultWorkSec', 200],
    ['settings.defaultRestSec', -1],
    ['settings.voiceLanguage', 'it'],
    ['settings.voiceVolume', 0],
    ['settings.reminderTime', '24:00'],
    ['sessions[0].id', 'session-1'],
    ['sessions[0].kind', 'marathon'],
    ['sessions[0].startedAt', -1],
    ['sessions[0].endedAt', 0],
    ['sessions[0].activeSec', 1e15],
    ['sessions[0].activeSec', 1.5],
    ['sessions[0].localDate', '2027-02-29'],
    ['sessions[0].localDate', '2027-01-04'],
    ['sessions[0].syncState', 'uploaded'],
    ['customWorkouts[0].name', '  '],
    ['customWorkouts[0].rounds', 11],
    ['customWorkouts[0].steps', []],
    ['customWorkouts[0].steps[0].workSec', 9],
  ])('names %s when it is %j', (path, value) => {
    expect(parseWithValue(path, value)).toEqual({ type: 'invalidValue', path });
  });

  it.each(['sessions', 'achievements', 'customWorkouts', 'favourites', 'excludedExercises'])(
    'rejects a duplicate id in %s',
    name => {
      const result = parseText(editBackup(backup => backup[name].push(backup[name][0])));
      expect(result).toEqual({ type: 'invalidValue', path: expect.stringContaining(name) });
    },
  );

  it.each([
    'favourites[0].exerciseId',
    'excludedExercises[0].exerciseId',
    'customWorkouts[0].steps[0].exerciseId',
    'achievements[0].achievementId',
  ])('names an unknown id at %s', path => {
    expect(parseWithValue(path, 'constructor')).toEqual({ type: 'unknownId', id: 'constructor' });
  });

  it('never throws on an arbitrary value in a session', async () => {
    const pathArbitrary = fc.constantFrom(...Object.keys(json.sessions[0]));
    await assertProperty(pathArbitrary, fc.jsonValue(), (field, value) => {
      expect(['valid', 'invalidValue']).toContain(
        parseWithValue(`sessions[0].${field}`, value).type,
      );
    });
  });
});
