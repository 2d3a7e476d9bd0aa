import { computePageLayout, revealBox, toPagePoint, toViewportBox, zoomAtPoint } from './pageTransform';

const PAGE = { width: 400, height: 600 };
const createLayout = (width, height, textBox = null) =>
  computePageLayout(PAGE, { width, height }, { top: 50, width, height: height - 150 }, textBox);

it('centres the whole page between the bars of a phone', () => {
  expect(createLayout(400, 850).initial).toEqual({ x: 0, y: 100, scale: 1 });
});

it('shrinks the page to fit between the bars of a tablet', () => {
  expect(createLayout(1000, 600).initial).toEqual({ x: 350, y: 50, scale: 0.75 });
});

it('fits the width on a phone in landscape, from the top of the page', () => {
  expect(createLayout(800, 400)).toMatchObject({ size: { width: 800, height: 1200 }, initial: { y: 50, scale: 1 } });
});

it('fits the text to the width, less a margin', () => {
  const textBox = { left: 0.2, top: 0.1, right: 0.9, bottom: 0.9 };
  const { size, initial } = createLayout(400, 850, textBox);
  expect(toViewportBox(size, initial, textBox)).toMatchObject({ left: expect.closeTo(12), right: expect.closeTo(388) });
});

it('fits a single short word at twice the size at most', () => {
  expect(createLayout(400, 850, { left: 0.5, top: 0.5, right: 0.55, bottom: 0.52 }).initial.scale).toBe(2);
});

it('keeps the point under the fingers while zooming', () => {
  const layout = createLayout(400, 850);
  const focus = { x: 100, y: 400 };
  expect(toPagePoint(layout.size, zoomAtPoint(layout, layout.initial, focus, 3), focus)).toEqual({ x: 0.25, y: 0.5 });
});

it('limits the zoom to the range from the whole page to 5x', () => {
  const layout = createLayout(400, 850);
  expect([0.2, 9].map((scale) => zoomAtPoint(layout, layout.initial, { x: 0, y: 0 }, scale).scale)).toEqual([1, 5]);
});

it('pans only to a word that is out of view', () => {
  const layout = createLayout(800, 400);
  const panTo = (top) => revealBox(layout, layout.initial, { left: 0.1, right: 0.2, top, bottom: top + 0.02 }).y;
  expect([panTo(0.1), panTo(0.5)]).toEqual([50, -487.5]);
});
