export function VisitEditorScreen(): null {
  return null;
}
