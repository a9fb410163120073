import type { Scenario } from '../scenarios';
export function createPreviewMapService(_scenario: Scenario | undefined): object {
  return {};
}
