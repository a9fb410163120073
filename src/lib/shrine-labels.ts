import type { Shrine } from './catalog-types';

/** Returns the old province without its suffix: 常陸 for 常陸国. */
export function formatProvinceStem(shrine: Shrine): string {
  return shrine.oldProvince.replace(/国$/, '');
}

export function formatAddress(shrine: Shrine): string {
  return shrine.prefecture + shrine.municipality;
}

export function formatProvinceAndPrefecture(shrine: Shrine): string {
  return `${shrine.oldProvince}・${shrine.prefecture}`;
}

export function formatProvinceAndAddress(shrine: Shrine): string {
  return `${shrine.oldProvince}・${formatAddress(shrine)}`;
}

export function formatDesignation(shrine: Shrine): string {
  return `${shrine.oldProvince} ${shrine.designation === 'new' ? '新一の宮' : '一の宮'}`;
}
