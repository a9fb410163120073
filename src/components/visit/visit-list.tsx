export function VisitList(_props: { shrineId: string }): null {
  return null;
}
