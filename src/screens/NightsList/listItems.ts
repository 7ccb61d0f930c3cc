import { monthOf } from '../../sleep/time';
import type { Night } from '../../sleep/types';

/** A month's heading, as a share of a row's height. */
const HEADING_SHARE = 0.625;

export interface ListItem {
  night: Night;
  /** The height of the month heading above the row, or 0. */
  heading: number;
  opensCard: boolean;
  closesCard: boolean;
  offset: number;
  length: number;
}

/** Lays out the first `count` nights, in one card or in one for each month. */
export function listItems(
  nights: readonly Night[],
  count: number,
  byMonth: boolean,
  rowHeight: number,
): ListItem[] {
  const cards = nights
    .slice(0, count + 1)
    .map((night) => (byMonth ? monthOf(night.day) : 0));
  let end = 0;
  return nights.slice(0, count).map((night, index) => {
    const opensCard = cards[index] !== cards[index - 1];
    // The bar above the list names the first month.
    const heading =
      opensCard && index > 0 ? Math.round(rowHeight * HEADING_SHARE) : 0;
    const offset = end;
    end += heading + rowHeight;
    return {
      night,
      heading,
      opensCard,
      closesCard: cards[index] !== cards[index + 1],
      offset,
      length: end - offset,
    };
  });
}
