import type { Scene } from '../scene';
import { backupScenes } from './backupScenes';
import { calculatorScenes } from './calculatorScenes';
import { exportScenes } from './exportScenes';
import { logScenes } from './logScenes';
import { recordScenes } from './recordScenes';
import { referenceScenes } from './referenceScenes';
import { reviseScenes } from './reviseScenes';
import { subscriptionScenes } from './subscriptionScenes';

export const allScenes: Scene[] = [
  ...reviseScenes,
  ...subscriptionScenes,
  ...calculatorScenes,
  ...recordScenes,
  ...exportScenes,
  ...logScenes,
  ...referenceScenes,
  ...backupScenes,
];
