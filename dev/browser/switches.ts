export const BEHAVIOURS = {
  normal: 'Answers normally',
  empty: 'Is empty',
  slow: 'Is slow',
  failing: 'Is failing',
  denied: 'Refuses',
  limited: 'Shares the last month only',
};
export type Behaviour = keyof typeof BEHAVIOURS;

export const BROWSER_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

const KEY = 'dev-switches';

const defaults = {
  behaviour: 'normal' as Behaviour,
  zone: BROWSER_ZONE,
  uses24Hours: true,
  /** Off, a change waits for the next launch, as if the app had been closed. */
  signalsChanges: true,
};
export type Switches = typeof defaults;

/** What the dev panel has set. It survives a reload. */
export const switches: Switches = {
  ...defaults,
  ...JSON.parse(localStorage.getItem(KEY) ?? '{}'),
};

export function setSwitches(change: Partial<Switches>): void {
  localStorage.setItem(KEY, JSON.stringify(Object.assign(switches, change)));
}
