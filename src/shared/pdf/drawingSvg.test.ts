import {parseDrawing, serializeDrawing} from './drawingSvg';

const drawing = {
  width: 564.5,
  height: 700,
  elements: [
    {type: 'rect', x: 1, y: 2, width: 3, height: 0.4, color: '#DCE3EA'},
    {
      type: 'path',
      pathData: 'M0 0C1 1 2 2 3 3',
      strokeWidth: 4.5,
      color: '#12306B',
    },
    {
      type: 'text',
      x: 5,
      y: 6,
      text: '</text><script> & &#60; x="9"',
      fontSize: 9,
      weight: 'bold',
      color: '#1F2D38',
    },
  ],
};

test('a drawing survives serialization unchanged', () => {
  expect(parseDrawing(serializeDrawing(drawing))).toEqual(drawing);
});

test('markup in text stays text', () => {
  expect(serializeDrawing(drawing)).not.toContain('<script');
});

test('a truncated file is refused', () => {
  expect(() => parseDrawing(serializeDrawing(drawing).slice(0, -20))).toThrow(
    'not a complete drawing',
  );
});
