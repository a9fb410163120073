import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { FloatingSurface } from '@/components/ui/floating-surface';
import { Icon } from '@/components/ui/icon';
import { BodyText } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';

const MESSAGE = '地図を読み込めません';

export const TILE_NOTICE_HEIGHT = 31;

export function TileNotice(): ReactElement {
  useAnnouncement(MESSAGE);
  return (
    <FloatingSurface self="center" gap={6} minH={TILE_NOTICE_HEIGHT} px={12} pointerEvents="none">
      <Icon icon={CloudOff} color="textSecondary" size={15} />
      <BodyText size="footnote" bold shrink={1}>
        {MESSAGE}
      </BodyText>
    </FloatingSurface>
  );
}
