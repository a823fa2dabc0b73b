/** Screen approximations of the ISO 10625 nozzle colours. They are the same in both themes. */
export const nozzleColors = {
  orange: '#F26B1D',
  green: '#1E9A5A',
  yellow: '#F7DF1E',
  violet: '#9A55A0',
  blue: '#1563B8',
  red: '#C62828',
  brown: '#6B4330',
  grey: '#9B9B9B',
  white: '#FFFFFF',
};

export type NozzleColor = keyof typeof nozzleColors;
