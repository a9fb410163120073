import type { Scenario } from '../scenarios';
export function createFakeLocation(): object {
  return {};
}
export function createPreviewLocation(_scenario: Scenario | undefined): object {
  return {};
}
