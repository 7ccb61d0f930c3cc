/** At `DEFAULT_VIEWPORT`, one minute is 1 pt and an unfocused lane is 50 pt. */
export const PLOT = {
  rows: false,
  timeStart: 50,
  timeLength: 720,
  laneStart: 40,
  laneLength: 470,
  tickRoom: 32,
};

export const DEFAULT_VIEWPORT = { slot: 0, lanes: 7, zoom: 720, offset: 180 };
