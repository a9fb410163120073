import { useEffect, useRef, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';
import type { BookPhoto } from '@/lib/photo/photo-order';
import { PhotoPage } from './photo-page';

const MOUNTED_PAGE_COUNT = 3;
const PAGE_GAP = 16;
const MAX_ZOOM_SCALE = 3;
const DISMISS_DISTANCE = 120;

type Props = {
  photos: BookPhoto[];
  index: number;
  onIndexChange: (index: number) => void;
  onTap: () => void;
  /** Called once, when the photo is dragged down and released. */
  onDismiss: () => void;
};

/** Swipes between photos and zooms them. The gallery tracks an index, so remount this when `photos` changes. */
export function PhotoPager({ photos, index, onIndexChange, onTap, onDismiss }: Props): ReactElement {
  const galleryRef = useRef<GalleryRefType>(null);
  const galleryIndexRef = useRef(index);
  const isDismissed = useSharedValue(false);

  // An index that came from a swipe is not set again, which would interrupt the next swipe.
  useEffect(() => {
    if (index === galleryIndexRef.current) return;
    galleryIndexRef.current = index;
    galleryRef.current?.setIndex(index);
  }, [index]);

  const handleIndexChange = (galleryIndex: number): void => {
    galleryIndexRef.current = galleryIndex;
    onIndexChange(galleryIndex);
  };

  // The gallery calls this on every frame after the release.
  const handleVerticalPull = ({ translateY, released }: VerticalPullOptions): void => {
    'worklet';
    if (!released || translateY < DISMISS_DISTANCE || isDismissed.get()) return;
    isDismissed.set(true);
    scheduleOnRN(onDismiss);
  };

  return (
    <Gallery
      ref={galleryRef}
      data={photos}
      initialIndex={index}
      keyExtractor={(photo) => photo.id}
      renderItem={(photo, photoIndex) => <PhotoPage photo={photo} isCurrent={photoIndex === index} />}
      windowSize={MOUNTED_PAGE_COUNT}
      gap={PAGE_GAP}
      maxScale={MAX_ZOOM_SCALE}
      tapOnEdgeToItem={false}
      onIndexChange={handleIndexChange}
      onTap={onTap}
      onVerticalPull={handleVerticalPull}
    />
  );
}
