import type { InnerShrine, LatLng, Shrine } from './catalog-types';

/** What the map of an article shows. `caveat` says how that differs from a destination to drive to. */
export type MapTarget = { name: string; position: LatLng; caveat: string };

function isClosedSite({ reachability }: InnerShrine): boolean {
  return reachability === 'noEntry' || reachability === 'hallOnlyBeyondForbidden';
}

/** The target of a closed site is its distant-worship point. An approximate position is named as the parent shrine. */
export function getMapTarget(innerShrine: InnerShrine, parent: Shrine): MapTarget {
  const worshipPoint = isClosedSite(innerShrine) ? innerShrine.distantWorship : undefined;
  const position = worshipPoint ?? innerShrine;
  const siteName = worshipPoint?.name ?? innerShrine.nameJa;

  if (position.isApproximate) {
    const subject = worshipPoint ? '遥拝する場所の正確な位置' : '正確な位置';
    return {
      name: parent.nameJa,
      position,
      caveat: `${subject}は未確認のため、地図は${parent.nameJa}の位置を示します。`,
    };
  }
  const mountainCaveat = 'ピンは山の中を指しています。\nカーナビの目的地にはせず、\n登山口を目指してください。';
  const caveats = [worshipPoint && '地図は遥拝する場所を示します。', innerShrine.isMountainRoute && mountainCaveat];
  return { name: `${parent.nameJa} ${siteName}`, position, caveat: caveats.filter(Boolean).join('') };
}
