export const logScreens = null;
