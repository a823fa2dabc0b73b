import type { Scene } from '../scene';

export const exportScenes: Scene[] = [];
