/** All values are in dp. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const sizes = {
  radius: 8,
  border: 1,
  selectedBorder: 2,
  statusEdge: 5,
  smallIcon: 20,
  icon: 24,
  largeIcon: 48,
  touchTarget: 48,
  mainTouchTarget: 56,
};
