import type { Scene } from '../scene';

export const subscriptionScenes: Scene[] = [];
