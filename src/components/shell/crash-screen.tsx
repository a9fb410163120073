import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { TextButton } from '@/components/ui/text-button';
import { useStores } from '@/hooks/use-app-context';
import { FailureLayout } from './failure-layout';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { analytics } = useStores();
  useEffect(() => analytics.trackCrash(), [analytics, error]);
  return (
    <FailureLayout
      icon={TriangleAlert}
      title="画面を表示できませんでした"
      message="保存済みの記録はそのまま残っています。"
    >
      <TextButton label="もう一度試す" onPress={() => void retry()} />
    </FailureLayout>
  );
}
