import { makeAutoObservable, observable, reaction } from 'mobx';
import type { Night } from '../sleep/types';
import { nearestIndex } from '../utils/collections';
import { clamp } from '../utils/math';
import type { HistoryStore } from './HistoryStore';

/**
 * Which night has the focus. Lanes stand in numbered slots, older ones higher.
 * The focused night keeps its slot when a sync or a filter changes the nights
 * around it, so neither moves the view.
 */
export class TimelineStore {
  /** The slot that a drag or a glide is crossing now. */
  passingSlot = 0;
  private anchor = { day: 0, slot: 0 };
  private readonly history: HistoryStore;

  constructor(history: HistoryStore) {
    this.history = history;
    makeAutoObservable<this, 'anchor' | 'history'>(
      this,
      { anchor: observable.struct, history: false },
      { autoBind: true },
    );
  }

  get focusedSlot(): number {
    return this.anchor.slot;
  }

  get focused(): Night | undefined {
    return this.nightIn(this.focusedSlot);
  }

  get firstSlot(): number {
    const { day, slot } = this.anchor;
    return slot - this.indexNear(day);
  }

  get lastSlot(): number {
    return this.firstSlot + this.history.matching.length - 1;
  }

  nightIn(slot: number): Night | undefined {
    return this.history.matching[slot - this.firstSlot];
  }

  /** Once the focus has moved to the nearest match, it stays there. */
  start(): () => void {
    return reaction(
      () => this.focused?.day,
      () => this.focusSlot(this.focusedSlot),
    );
  }

  open(day: number): void {
    this.anchor = { day, slot: 0 };
    this.passingSlot = 0;
  }

  focusDay(day: number): void {
    this.focusSlot(this.firstSlot + this.indexNear(day));
  }

  focusSlot(wanted: number): void {
    const slot = clamp(wanted, this.firstSlot, this.lastSlot);
    const night = this.nightIn(slot);
    if (night) {
      this.anchor = { day: night.day, slot };
    }
  }

  pass(slot: number): void {
    this.passingSlot = slot;
  }

  private indexNear(day: number): number {
    return nearestIndex(this.history.matching, (night) => day - night.day);
  }
}
