import { findMeaningfulTitle } from './titles';

it.each([
  '',
  '  ',
  'Untitled',
  'untitled-2',
  'Microsoft Word - draft3',
  'paper.dvi',
  'PowerPoint Presentation',
  '20240117',
])('rejects the PDF title %j', (title) => {
  expect(findMeaningfulTitle(title)).toBeNull();
});

it('keeps a real title, on one line', () => {
  expect(findMeaningfulTitle(' Tidal Marsh\r\nRecovery\u0000')).toBe('Tidal Marsh Recovery');
});
