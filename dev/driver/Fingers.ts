import { setTimeout as pause } from 'node:timers/promises';
import type { CDPSession, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export interface Stroke {
  /** One step is sent each frame. */
  steps?: number;
  /** Runs with the fingers still down. They then lift without speed. */
  whileDown?(): Promise<unknown>;
}

const FRAME_MS = 1000 / 60;

/** Real touches, through the DevTools protocol. */
export class Fingers {
  private readonly session: Promise<CDPSession>;

  constructor(page: Page) {
    this.session = page.context().newCDPSession(page);
  }

  /** Moves the fingers along `path`, which is given a share from 0 to 1. */
  async trace(
    path: (share: number) => Point[],
    { steps = 12, whileDown }: Stroke = {},
  ): Promise<void> {
    const session = await this.session;
    const send = (
      type: 'touchStart' | 'touchMove' | 'touchEnd',
      points: Point[],
    ): Promise<unknown> =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: points.map((point, id) => ({ ...point, id })),
      });
    // A finger does not wait for the page, so no event waits for its answer.
    const sent = [send('touchStart', path(0))];
    const began = performance.now();
    for (let step = 1; step <= steps; step++) {
      await pause(Math.max(began + step * FRAME_MS - performance.now(), 0));
      sent.push(send('touchMove', path(step / steps)));
    }
    if (whileDown) {
      await Promise.all(sent);
      await pause(150);
      await whileDown();
    }
    await Promise.all([...sent, send('touchEnd', [])]);
  }

  drag(from: Point, by: Point, stroke?: Stroke): Promise<void> {
    return this.trace(
      (share) => [{ x: from.x + by.x * share, y: from.y + by.y * share }],
      stroke,
    );
  }

  /** `spreads` are the distances between the fingers at the start and the end. */
  pinch(
    centre: Point,
    axis: keyof Point,
    [from, to]: [number, number],
    stroke?: Stroke,
  ): Promise<void> {
    return this.trace(
      (share) => spreadAround(centre, axis, from + (to - from) * share),
      stroke,
    );
  }
}

export function spreadAround(
  centre: Point,
  axis: keyof Point,
  spread: number,
): Point[] {
  return [-0.5, 0.5].map((side) => ({
    ...centre,
    [axis]: centre[axis] + side * spread,
  }));
}
