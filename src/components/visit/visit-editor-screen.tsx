import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { useNotebook } from '@/hooks/use-notebook';
import { findShrine } from '@/lib/catalog/catalog';
import { VisitEditor } from './visit-editor';

type Params = { shrineId?: string; visitId?: string; undated?: string };

export function VisitEditorScreen(): ReactElement {
  const { shrineId, visitId, undated } = useLocalSearchParams<Params>();
  // A link can change the parameters of an editor that is already open.
  return (
    <VisitLoader key={`${shrineId}/${visitId}/${undated}`} shrineId={shrineId} visitId={visitId} undated={undated} />
  );
}

function VisitLoader({ shrineId = '', visitId, undated }: Params): ReactElement {
  // Read once, so that a deletion here or on another device does not replace the open form.
  const [visit] = useState(useNotebook((notebook) => notebook.visits.get(visitId ?? '')));
  const shrine = findShrine(shrineId);
  if (!shrine) return <NotFoundScreen title="一の宮が見つかりません" />;
  if (visitId !== undefined && (visit?.shrineId !== shrineId || visit.deleted)) {
    return <NotFoundScreen title="参拝日が見つかりません" />;
  }
  return <VisitEditor shrine={shrine} visit={visit} startsUndated={undated === 'true'} />;
}
