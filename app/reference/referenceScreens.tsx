export const referenceScreens = null;
