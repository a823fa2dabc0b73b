export const recordScreens = null;
