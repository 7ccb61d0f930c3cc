import type { IconName } from '../../components/Icon';
import type { TimelineModel } from './TimelineModel';
import {
  atRest,
  scrolledTo,
  type Viewport,
  withLanes,
  zoomedBy,
} from './viewport';

export interface TimelineAction {
  name: string;
  label: string;
  /** Set for the actions that have a button in the toolbar. */
  icon?: IconName;
  run(): void;
}

const ZOOM_STEP = 2;

/** Everything that a gesture can do, for buttons and screen readers. */
export function timelineActions(model: TimelineModel): TimelineAction[] {
  const change = (to: (view: Viewport) => Viewport) => () =>
    model.show(to(model.view));
  const step = (nights: number): (() => void) =>
    change((view) =>
      atRest({ ...view, slot: view.slot + nights }, model.slots),
    );
  const scroll = (screens: number): (() => void) =>
    change((view) => scrolledTo(view, view.offset + view.zoom * screens));
  const zoom = (factor: number): (() => void) =>
    change((view) => zoomedBy(view, factor));
  const addLanes = (count: number): (() => void) =>
    change((view) => withLanes(view, view.lanes + count));

  // prettier-ignore
  return [
    { name: 'previous', label: 'Previous night', run: step(1) },
    { name: 'next', label: 'Next night', run: step(-1) },
    { name: 'earlier', label: 'Earlier hours', run: scroll(-0.5) },
    { name: 'later', label: 'Later hours', run: scroll(0.5) },
    { name: 'zoomOut', label: 'Zoom out', icon: 'zoomOut', run: zoom(1 / ZOOM_STEP) },
    { name: 'zoomIn', label: 'Zoom in', icon: 'zoomIn', run: zoom(ZOOM_STEP) },
    { name: 'fit', label: 'Fit night', icon: 'fit', run: model.fitNight },
    { name: 'moreLanes', label: 'More lanes', icon: 'narrow', run: addLanes(1) },
    { name: 'fewerLanes', label: 'Fewer lanes', icon: 'widen', run: addLanes(-1) },
    { name: 'nextSegment', label: 'Step through segments', icon: 'steps', run: () => model.stepSegment(1) },
    { name: 'previousSegment', label: 'Earlier segment', run: () => model.stepSegment(-1) },
  ];
}
