import {createPdfFileName} from './fileName';

test.each([
  ['WO-20431', 'WO-20431-4-pod.pdf'],
  ['../A/B: "7"\r\n', 'A-B-7-4-pod.pdf'],
  ['Рейс 5', 'Рейс-5-4-pod.pdf'],
  ['///', '4-pod.pdf'],
  ['9'.repeat(200), `${'9'.repeat(50)}-4-pod.pdf`],
])('the prefix %j yields %s', (prefix, expectedName) => {
  expect(createPdfFileName(prefix, '4-pod', [])).toBe(expectedName);
});

test('a collision appends the first free number', () => {
  const existingNames = ['WO-1-pod.pdf', null, 'WO-1-pod-2.pdf'];

  expect(createPdfFileName('WO', '1-pod', existingNames)).toBe(
    'WO-1-pod-3.pdf',
  );
});
