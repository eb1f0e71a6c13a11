import fc from 'fast-check';
import {
  SIGNATURE_ASPECT_RATIO,
  createSignatureBox,
  moveSignatureBox,
  scaleSignatureBox,
} from './signatureBox';

const pageSize = fc.record({
  width: fc.integer({min: 100, max: 2200}),
  height: fc.integer({min: 100, max: 2200}),
});
const delta = fc.double({min: -2, max: 2, noNaN: true});
const edits = fc.array(
  fc.record({
    deltaX: delta,
    deltaY: delta,
    factor: fc.double({min: -1, max: 20, noNaN: true}),
    anchor: fc.constantFrom('center', 'bottomRight'),
  }),
);

function applyEdits(size, editList) {
  return editList.reduce(
    (box, {deltaX, deltaY, factor, anchor}) =>
      scaleSignatureBox(moveSignatureBox(box, deltaX, deltaY), factor, anchor),
    createSignatureBox(0, size),
  );
}

test('the box starts at the lower right', () => {
  const box = createSignatureBox(2, {width: 1700, height: 2200});

  expect(box.page).toBe(2);
  expect(box.x + box.w).toBeCloseTo(0.95);
  expect(box.y + box.h).toBeCloseTo(0.93);
});

test('no sequence of moves and resizes takes the box off the page', () => {
  fc.assert(
    fc.property(pageSize, edits, (size, editList) => {
      const {x, y, w, h} = applyEdits(size, editList);

      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(Math.min(w, h)).toBeGreaterThan(0);
      expect(Math.max(x + w, y + h)).toBeLessThanOrEqual(1);
    }),
    {seed: 1},
  );
});

test('the box keeps the aspect ratio of the signature', () => {
  fc.assert(
    fc.property(pageSize, edits, (size, editList) => {
      const {w, h} = applyEdits(size, editList);

      expect((w * size.width) / (h * size.height)).toBeCloseTo(
        SIGNATURE_ASPECT_RATIO,
      );
    }),
    {seed: 1},
  );
});

test('resizing by the handle keeps the opposite corner still', () => {
  const box = {page: 0, x: 0.5, y: 0.5, w: 0.25, h: 0.125};

  expect(scaleSignatureBox(box, 2, 'bottomRight')).toEqual({
    page: 0,
    x: 0.25,
    y: 0.375,
    w: 0.5,
    h: 0.25,
  });
});
