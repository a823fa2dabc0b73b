import type { Scene } from '../scene';

export const calculatorScenes: Scene[] = [];
