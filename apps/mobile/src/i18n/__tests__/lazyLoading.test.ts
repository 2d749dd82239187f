import { setInterfaceLanguage } from '../i18n';

const mockParsedFiles: string[] = [];
const mockRecordParse = (fileName: string) => ({ index: mockParsedFiles.push(fileName) });

jest.mock('../locales/de/ui.json', () => mockRecordParse('de/ui'));
jest.mock('../locales/de/exercises.json', () => mockRecordParse('de/exercises'));
jest.mock('../locales/en/ui.json', () => mockRecordParse('en/ui'));
jest.mock('../locales/ru/ui.json', () => mockRecordParse('ru/ui'));

it('parses only the interface text of the language in use', () => {
  setInterfaceLanguage('de');
  expect(mockParsedFiles).toEqual(['de/ui']);
});
