export const LIGHT = {
  isDark: false,
  paper: '#F1E9DA',
  paperGlow: '#F6DFC0',
  card: '#FBF7EF',
  outline: '#DDCDB2',
  text: '#24201B',
  quietText: '#675E52',
  chosen: '#B5CBBD',
  chosenOutline: '#5F8371',
  action: '#F2A34A',
  onAction: '#24201B',
  highlight: '#A8620A',
  warning: '#A3330F',
  scrim: '#24201B80',
  stage: {
    deep: '#2B2270',
    core: '#3F66D4',
    rem: '#12968E',
    awake: '#D4571B',
    unspecified: '#80786C',
  },
  /** Low to high. `text` reads on the first three, `card` on the last two. */
  heat: ['#CBD6F5', '#A6BAEE', '#7C9AE5', '#3F66D4', '#2B3F9E'],
};

export type Palette = typeof LIGHT;

export const DARK: Palette = {
  isDark: true,
  paper: '#1A1714',
  paperGlow: '#372C22',
  card: '#25201C',
  outline: '#463C32',
  text: '#F0EADF',
  quietText: '#B3A898',
  chosen: '#3C564A',
  chosenOutline: '#7FA391',
  action: '#F2A34A',
  onAction: '#24201B',
  highlight: '#F2C166',
  warning: '#FF9452',
  scrim: '#000000A0',
  stage: {
    deep: '#6C57E8',
    core: '#5FA8FF',
    rem: '#9CF0DA',
    awake: '#FF9452',
    unspecified: '#8E877C',
  },
  heat: ['#2E3F58', '#33527D', '#3867A4', '#5FA8FF', '#B0D4FF'],
};
