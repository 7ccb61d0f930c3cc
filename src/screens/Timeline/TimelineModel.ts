import { computed, makeAutoObservable, observable, when } from 'mobx';
import { MAX_LANES } from '../../services/storage/settingsFormat';
import { monthOf } from '../../sleep/time';
import type { Night, Segment, Span } from '../../sleep/types';
import type { AppStores } from '../../stores/AppStores';
import { range } from '../../utils/collections';
import { clamp } from '../../utils/math';
import type { Scene } from './drawing';
import { axisMinute, laneShape, runsOf, segmentAt } from './laneShape';
import {
  fittedTo,
  revealing,
  scrolledTo,
  shows,
  type SlotRange,
  type Viewport,
} from './viewport';

type Stores = Pick<AppStores, 'timeline' | 'preferences' | 'contents'>;

/** The lanes near the view change in steps of this many, not with each one. */
const STRIDE = 6;
/** Lanes on each side of the view that are ready to draw, and that are loaded. */
const DRAWN_AHEAD = 24;
const LOADED_AHEAD = 60;

/** The settled state of one visit to the Timeline. Gestures live apart from it. */
export class TimelineModel {
  /** True once `start` has fitted the view, which is not a user interaction. */
  wasAutoFitted = false;
  private picked: Segment | null = null;
  private readonly stores: Stores;

  constructor(stores: Stores) {
    this.stores = stores;
    makeAutoObservable<this, 'picked' | 'stores'>(
      this,
      {
        picked: observable.ref,
        view: computed.struct,
        slots: computed.struct,
        stores: false,
      },
      { autoBind: true },
    );
  }

  get view(): Viewport {
    const { values } = this.stores.preferences;
    const view = {
      slot: this.stores.timeline.focusedSlot,
      lanes: values.laneCount,
      zoom: values.timelineZoomMin,
      offset: 0,
    };
    return scrolledTo(view, values.timelineOffsetMin);
  }

  get slots(): SlotRange {
    const { firstSlot, lastSlot } = this.stores.timeline;
    return { first: firstSlot, last: lastSlot };
  }

  get focused(): Night | undefined {
    return this.stores.timeline.focused;
  }

  /** The month in view, while a drag or a glide is far from the focused night. */
  get passingMonth(): number | null {
    const { passingSlot, focusedSlot, nightIn } = this.stores.timeline;
    const night =
      Math.abs(passingSlot - focusedSlot) > DRAWN_AHEAD / 2 &&
      nightIn(passingSlot);
    return night ? monthOf(night.day) : null;
  }

  /** `focusedSlot`, or null while a drag or an animation has another lane wide. */
  get expandedSlot(): number | null {
    const { passingSlot, focusedSlot } = this.stores.timeline;
    return passingSlot === focusedSlot ? focusedSlot : null;
  }

  /** Nearest first. */
  get daysToLoad(): number[] {
    const away = (slot: number): number => Math.abs(slot - this.centre);
    return this.lanesWithin(LOADED_AHEAD)
      .sort((a, b) => away(a.slot) - away(b.slot))
      .map(({ night }) => night.day);
  }

  /**
   * The lanes that can become visible before `centre` changes. It assumes
   * `MAX_LANES`, because `view.lanes` does not change until a pinch ends.
   */
  get labelled(): { slot: number; night: Night }[] {
    const { first, last } = this.slots;
    const half = MAX_LANES / 2;
    // Near an end of the history, the lanes in view all lie to one side.
    const middle = clamp(this.centre, first + half, last - half);
    return this.lanesWithin(half + STRIDE / 2 + 1, middle);
  }

  get scene(): Scene {
    const lanes = this.lanesWithin(DRAWN_AHEAD);
    const { selected } = this;
    const lane = lanes.find(({ night }) => night === selected?.night);
    return {
      slots: this.slots,
      from: lanes[0]?.slot ?? 0,
      shapes: lanes.map(({ night }) =>
        laneShape(night, this.stores.contents.of(night.day)),
      ),
      selected:
        selected && lane
          ? { slot: lane.slot, runs: runsOf(lane.night, [selected.segment]) }
          : null,
    };
  }

  /** Null once a sync or a filter has taken the picked segment away. */
  get selected(): { night: Night; segment: Segment } | null {
    const { picked } = this;
    const night =
      picked &&
      this.lanesWithin(DRAWN_AHEAD).find(
        (lane) => lane.night.day === picked.day,
      )?.night;
    const segment =
      night &&
      this.segmentsOf(night).find(({ start }) => start === picked.start);
    return night && segment ? { night, segment } : null;
  }

  /** Keeps the saved zoom and offset, unless they would show none of the sleep. */
  start(): () => void {
    const { timeline, contents } = this.stores;
    const night = timeline.focused;
    if (
      !night ||
      this.inView(night, { start: night.bedtime, end: night.wakeTime })
    ) {
      return () => {};
    }
    return when(
      () => contents.of(night.day) !== undefined,
      () => {
        const naps = contents.of(night.day)?.otherPeriods ?? [];
        if (!naps.some((nap) => nap.asleepMin > 0 && this.inView(night, nap))) {
          this.fitNight();
          this.wasAutoFitted = true;
        }
      },
    );
  }

  show(view: Viewport): void {
    if (view.slot !== this.view.slot) {
      this.picked = null;
    }
    this.stores.timeline.focusSlot(view.slot);
    this.stores.preferences.update({
      laneCount: view.lanes,
      timelineZoomMin: view.zoom,
      timelineOffsetMin: view.offset,
    });
  }

  fitNight(): void {
    const night = this.focused;
    if (night) {
      const from = axisMinute(night, night.bedtime);
      this.show(fittedTo(this.view, from, axisMinute(night, night.wakeTime)));
    }
  }

  pickAt(slot: number, minute: number, reach: number): void {
    const night = this.stores.timeline.nightIn(slot);
    this.picked =
      (night && segmentAt(night, this.segmentsOf(night), minute, reach)) ??
      null;
  }

  /** With nothing picked, starts at the focused night's first segment in view. */
  segmentBeside(step: 1 | -1): Segment | undefined {
    const night = this.selected?.night ?? this.focused;
    if (!night) {
      return undefined;
    }
    const segments = this.segmentsOf(night);
    return this.selected
      ? segments[segments.indexOf(this.selected.segment) + step]
      : (segments.find((segment) => this.inView(night, segment)) ??
          segments[0]);
  }

  stepSegment(step: 1 | -1): void {
    this.picked = this.segmentBeside(step) ?? this.picked;
    if (this.selected) {
      const { night, segment } = this.selected;
      this.show(revealing(this.view, axisMinute(night, segment.start)));
    }
  }

  dropSelection(): void {
    this.picked = null;
  }

  private get centre(): number {
    return Math.round(this.stores.timeline.passingSlot / STRIDE) * STRIDE || 0;
  }

  private lanesWithin(
    reach: number,
    middle = this.centre,
  ): { slot: number; night: Night }[] {
    return range(middle - reach, middle + reach).flatMap((slot) => {
      const night = this.stores.timeline.nightIn(slot);
      return night ? { slot, night } : [];
    });
  }

  private segmentsOf(night: Night): Segment[] {
    const { contents, preferences } = this.stores;
    return (contents.of(night.day)?.segments ?? []).filter(({ stage }) =>
      preferences.shownStages.includes(stage),
    );
  }

  private inView(night: Night, { start, end }: Span): boolean {
    return shows(this.view, axisMinute(night, start), axisMinute(night, end));
  }
}
