import { UNITS_PER_POINT } from '../../src/screens/Timeline/drawing';

const BAR_LAYERS = [
  'deep',
  'core',
  'rem',
  'awake',
  'unspecified',
  'inBed',
  'clockChange',
  'selected',
];

/** Returns the Timeline's rendered bars and visible labels, in page coordinates. */
export function readDrawing(app) {
  return app.timeline.evaluate(
    (surface, { barLayers, unitsPerPoint }) => {
      const origin = surface.getBoundingClientRect();
      const getLayer = (name) =>
        surface.querySelector(`[data-testid=layer-${name}]`);
      const createBox = ({ x, y, width, height }) => ({
        x,
        y,
        width,
        height,
        midX: x + width / 2,
        midY: y + height / 2,
      });

      const parseBars = (name) => {
        const pathData = getLayer(name)?.getAttribute('d') ?? '';
        return [...pathData.matchAll(/M(\d+) (\d+)H(\d+)V(\d+)/g)].map(
          (match) => {
            const [left, top, right, bottom] = match
              .slice(1)
              .map((units) => units / unitsPerPoint);
            return createBox({
              x: origin.x + left,
              y: origin.y + top,
              width: right - left,
              height: bottom - top,
            });
          },
        );
      };

      // A label is visible if its centre is inside its clipping grandparent.
      const isLabelVisible = (element) => {
        const { midX, midY } = createBox(element.getBoundingClientRect());
        const clip =
          element.parentElement.parentElement.getBoundingClientRect();
        return (
          midX >= clip.left &&
          midX <= clip.right &&
          midY >= clip.top &&
          midY <= clip.bottom
        );
      };
      const readLabels = (testId) =>
        [...surface.querySelectorAll(`[data-testid=${testId}]`)]
          .filter(isLabelVisible)
          .map((element) => ({
            label: element.innerText.replace('\n', ' '),
            ...createBox(element.getBoundingClientRect()),
          }));

      return {
        ...Object.fromEntries(barLayers.map((name) => [name, parseBars(name)])),
        overflow: getLayer('overflow').getAttribute('d'),
        focus: createBox(getLayer('focus').getBoundingClientRect()),
        ticks: readLabels('tick'),
        dates: readLabels('date'),
      };
    },
    { barLayers: BAR_LAYERS, unitsPerPoint: UNITS_PER_POINT },
  );
}
