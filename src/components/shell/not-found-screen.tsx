import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { TextButton } from '@/components/ui/text-button';
import { FailureLayout } from './failure-layout';

export function NotFoundScreen({ title = 'ページが見つかりません' }: { title?: string }): ReactElement {
  return (
    <FailureLayout icon={Signpost} title={title} message={'リンクが古いか、\n間違っている可能性があります。'}>
      <TextButton label="一の宮を探す" onPress={() => router.dismissTo('/')} />
    </FailureLayout>
  );
}
