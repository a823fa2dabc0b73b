export const reviseScreens = null;
