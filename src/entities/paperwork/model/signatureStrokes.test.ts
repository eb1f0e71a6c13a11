import {
  createSignatureDrawing,
  createStrokePath,
  isSignature,
} from './signatureStrokes';

const createStroke = (...points) => points.map(([x, y]) => ({x, y}));

test.each([
  ['an empty pad', []],
  ['a dot', [createStroke([5, 5], [7, 6])]],
  ['two distant dots', [createStroke([5, 5]), createStroke([200, 90])]],
])('%s is not a signature', (_, strokes) => {
  expect(isSignature(strokes)).toBe(false);
});

test('a line is a signature', () => {
  expect(isSignature([createStroke([5, 5], [60, 20])])).toBe(true);
});

test('a stroke becomes cubic segments from its first to its last point', () => {
  expect(createStrokePath(createStroke([0, 0], [12, 6], [24, 0]))).toBe(
    'M0.0 0.0C0.0 0.0 2.0 1.0 6.0 3.0C10.0 5.0 14.0 5.0 18.0 3.0C22.0 1.0 24.0 0.0 24.0 0.0',
  );
});

test.each([
  ['horizontal', [90, 40], /^M10.0 100.0.* 510.0 100.0$/],
  ['vertical', [30, 140], /^M260.0 10.0.* 260.0 190.0$/],
])('a %s stroke is centered and fills the drawing', (_, end, pattern) => {
  const drawing = createSignatureDrawing([createStroke([30, 40], end)]);

  expect(drawing.elements[0].pathData).toMatch(pattern);
});
