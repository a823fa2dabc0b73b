export const calculatorScreens = null;
