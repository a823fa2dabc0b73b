import type { StoreDependencies } from '../storeDependencies';

export type FieldLogStores = object;

export function createFieldLogStores(dependencies: StoreDependencies): FieldLogStores {
  return {};
}
