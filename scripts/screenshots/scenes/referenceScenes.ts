import type { Scene } from '../scene';

export const referenceScenes: Scene[] = [];
