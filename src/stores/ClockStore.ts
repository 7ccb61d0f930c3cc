import { makeAutoObservable } from 'mobx';
import { DAY_MS, MINUTE_MS, wallTime, yearOf } from '../sleep/time';
import type { NightClock, Span } from '../sleep/types';
import { zoneOrLocal } from '../sleep/zones';
import type { Device } from '../types/services';
import { formatClock, formatDay } from '../utils/format';

/** The phone's date, zone and 12- or 24-hour setting, and text that follows them. */
export class ClockStore {
  uses24Hours = true;
  zone = 'UTC';
  today = 0;
  private readonly device: Device;

  constructor(device: Device) {
    this.device = device;
    makeAutoObservable<this, 'device'>(
      this,
      { device: false },
      { autoBind: true },
    );
  }

  /** The system gives no signal when these change, so they are read again. */
  start(): () => void {
    this.read();
    return this.device.onForeground(this.read);
  }

  /** Adds the year, unless it is this year. */
  date(day: number, pattern: string, withYear = `${pattern} YYYY`): string {
    const thisYear = yearOf(day) === yearOf(this.today);
    return formatDay(day, thisYear ? pattern : withYear);
  }

  nightTitle(day: number): string {
    return this.date(day, 'dddd D MMMM', 'dddd D MMM YYYY');
  }

  time(clock: NightClock, instant: number, withSeconds = false): string {
    const minutes = wallTime(clock, instant) / MINUTE_MS;
    return formatClock(minutes, this.uses24Hours, withSeconds);
  }

  times(clock: NightClock, { start, end }: Span): string {
    return `${this.time(clock, start)} – ${this.time(clock, end)}`;
  }

  /** An instant on the phone's own clock, with its date. */
  moment(instant: number): string {
    const wall = this.wall(instant);
    const day = Math.floor(wall / DAY_MS);
    const date = day === this.today ? 'Today' : this.date(day, 'D MMM');
    return `${date}, ${formatClock(wall / MINUTE_MS, this.uses24Hours)}`;
  }

  private wall(instant: number): number {
    return instant + zoneOrLocal(this.zone).offsetAt(instant) * MINUTE_MS;
  }

  private read(): void {
    this.uses24Hours = this.device.uses24HourClock();
    this.zone = this.device.timeZone();
    this.today = Math.floor(this.wall(this.device.now()) / DAY_MS);
  }
}
