export const exportScreens = null;
