import { XStack, YStack } from '@tamagui/stacks';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { openPhotoViewer } from '@/components/photo/open-photo-viewer';
import { PhotoThumbnail } from '@/components/photo/photo-thumbnail';
import { openShrine } from '@/components/shrine/open-shrine';
import { ProvinceSeal } from '@/components/shrine/province-seal';
import { Badge } from '@/components/ui/badge';
import { ListHeading } from '@/components/ui/list-heading';
import { useContentWidth } from '@/components/ui/screen-layout';
import { BodyText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useNotebook, useProgress, useShrineRecord } from '@/hooks/use-notebook';
import { getRegionShrines } from '@/lib/catalog/catalog';
import type { Region, Shrine } from '@/lib/catalog/catalog-types';
import { formatCaptionName, formatProvinceStem } from '@/lib/catalog/shrine-labels';
import { describeFlags, getShrineState } from '@/lib/notebook/flags';
import { isComplete } from '@/lib/notebook/progress';
import { getShrinePhotos } from '@/lib/photo/photo-order';

const SIDE_PADDING = 6;
// Below this width, neighbouring captions of six characters would touch.
const NARROW_CELL_WIDTH = 74;
// A collected seal is set a little askew, as if stamped by hand.
const TILTS = ['-2deg', '1.5deg', '-1deg', '2.5deg', '1deg'];

export function useSealColumnCount(): number {
  return useIsLargeText() ? 2 : 4;
}

export function SealBookHeading({ region }: { region: Region }): ReactElement {
  const progress = useProgress(getRegionShrines(region.id));
  return (
    <ListHeading title={region.nameJa} detail={`御朱印 ${progress.seal} / ${progress.total}`}>
      {isComplete(progress) && <Badge tone="positive" icon={CircleCheck} label="全社参拝" />}
    </ListHeading>
  );
}

export function SealBookRow({ shrines }: { shrines: readonly Shrine[] }): ReactElement {
  const columnCount = useSealColumnCount();
  const cellWidth = Math.floor((useContentWidth() - 2 * SIDE_PADDING) / columnCount);
  return (
    <XStack px={SIDE_PADDING} py={10}>
      {/* Index keys let the list recycle a row's cells. */}
      {shrines.map((shrine, index) => (
        <SealBookCell key={index} shrine={shrine} width={cellWidth} />
      ))}
    </XStack>
  );
}

function SealBookCell({ shrine, width }: { shrine: Shrine; width: number }): ReactElement {
  const record = useShrineRecord(shrine.id);
  const photos = useNotebook((notebook) => notebook.photos);
  const photoId = getShrinePhotos(photos, shrine.id)[0]?.id;
  const state = getShrineState(record);
  const size = Math.round(width * 0.76);
  const tilt = state === 'seal' ? TILTS[shrine.reading.length % TILTS.length] : undefined;
  return (
    <Touchable
      label={`${shrine.nameJa}、${photoId ? '御朱印の写真' : describeFlags(record)}`}
      style={{ width, alignItems: 'center', justifyContent: 'flex-start', gap: 5 }}
      onPress={() => (photoId ? openPhotoViewer(photoId) : openShrine(shrine.id))}
    >
      {photoId ? (
        <PhotoThumbnail photoId={photoId} size={size} />
      ) : (
        <YStack rotate={tilt}>
          <ProvinceSeal provinceStem={formatProvinceStem(shrine)} state={state} size={size} />
        </YStack>
      )}
      <BodyText size="caption" fontSize={width < NARROW_CELL_WIDTH ? 10 : 11} lineHeight={15} secondary text="center">
        {formatCaptionName(shrine)}
      </BodyText>
    </Touchable>
  );
}
