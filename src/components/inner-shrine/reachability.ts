import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Fence from 'lucide-react-native/icons/fence';
import Footprints from 'lucide-react-native/icons/footprints';
import Mountain from 'lucide-react-native/icons/mountain';
import type { Tone } from '@/components/ui/tone';
import type { InnerShrine, Reachability } from '@/lib/catalog/catalog-types';

type Appearance = { label: string; tone: Tone; icon: LucideIcon };

export const REACHABILITY_APPEARANCES: Record<Reachability, Appearance> = {
  walkable: { label: '歩いて参拝', tone: 'positive', icon: Footprints },
  hallOnlyBeyondForbidden: { label: '拝所の先は禁足', tone: 'caution', icon: Fence },
  noEntry: { label: '立入不可', tone: 'accent', icon: Ban },
  unknown: { label: '参拝の可否は未確認', tone: 'neutral', icon: CircleQuestionMark },
};

/** Distinguishes a climb from a walk, which share the reachability `walkable`. */
export function getReachabilityAppearance({ reachability, isMountainRoute }: InnerShrine): Appearance {
  const appearance = REACHABILITY_APPEARANCES[reachability];
  return reachability === 'walkable' && isMountainRoute
    ? { ...appearance, label: '山道で参拝', icon: Mountain }
    : appearance;
}

export const UNKNOWN_TIME_LABEL = '未確認';
