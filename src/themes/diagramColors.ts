/** Mid-tone fills that are visible on the surface colour of both themes. */
export const diagramColors = {
  water: '#3F94DB',
  soil: '#96704A',
  plant: '#3E9B4F',
  spray: '#E8963A',
  sack: '#D2B48C',
  sign: '#FFD600',
  onSign: '#000000',
};
