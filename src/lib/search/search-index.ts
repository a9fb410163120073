import { findRegion, getInnerShrines, SHRINES } from '@/lib/catalog/catalog';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { foldText, removeVoicing } from './search-folding';
import { DEITY_SYNONYMS, PREFECTURE_READINGS, TRAVEL_AREAS } from './search-tables';

/** In ranking order. */
export const SEARCH_FIELDS = [
  'name',
  'reading',
  'alias',
  'oldProvince',
  'prefecture',
  'municipality',
  'region',
  'deity',
  'mountain',
  'innerShrine',
  'designation',
] as const;
export type SearchFieldName = (typeof SEARCH_FIELDS)[number];

/** One searchable value of a shrine. `text` is for display, and the other strings are folded. */
export type SearchTerm = {
  field: SearchFieldName;
  text: string;
  /** `text` and its reading. */
  keys: string[];
  /** `keys` without the suffix of the field. */
  stems: string[];
  /** The reading without voicing, with and without its の and が: people misremember both. */
  looseReadings: string[];
  /** The stems of the other spellings and names of a deity. */
  synonyms: string[];
};

/** `joinedText` holds every folded string of `terms`, so that one scan can rule a shrine out. */
export type IndexEntry = { shrine: Shrine; terms: SearchTerm[]; joinedText: string };

// These patterns apply to folded text, which has no small kana.
const SHRINE_SUFFIX = /(神社|大社|神宮|じんじや|たいしや|じんぐう)$/;
const SUFFIXES: Partial<Record<SearchFieldName, RegExp>> = {
  name: SHRINE_SUFFIX,
  reading: SHRINE_SUFFIX,
  alias: SHRINE_SUFFIX,
  oldProvince: /(国|のくに)$/,
  prefecture: /(県|府|けん)$/,
  region: /地方$/,
  deity: /の?(大?御?神|命|尊|(おお)?み?かみ|みこと)$/,
};

/** Removes the part of `foldedText` that people omit or misremember in `field`, such as 神宮, 国 or 命. */
export function removeSuffix(foldedText: string, field: SearchFieldName): string {
  const suffix = SUFFIXES[field];
  return suffix ? foldedText.replace(suffix, '') : foldedText;
}

function createTerm(field: SearchFieldName, text: string, reading?: string): SearchTerm {
  const keys = (reading === undefined ? [text] : [text, reading]).map(foldText);
  const foldedReading = field === 'reading' ? keys[0] : keys[1];
  return {
    field,
    text,
    keys,
    stems: keys.map((key) => removeSuffix(key, field)),
    looseReadings: foldedReading ? [foldedReading, foldedReading.replace(/[のが]/g, '')].map(removeVoicing) : [],
    synonyms: [],
  };
}

function createNamedTerms(field: SearchFieldName, values: readonly { name: string; reading?: string }[]): SearchTerm[] {
  return values.map(({ name, reading }) => createTerm(field, name, reading));
}

function createShrineTerms(shrine: Shrine): SearchTerm[] {
  const innerShrines = getInnerShrines(shrine.id);
  const mountains = innerShrines.flatMap(({ mountain }) => mountain ?? []);
  return [
    createTerm('name', shrine.nameJa),
    createTerm('reading', shrine.reading),
    ...createNamedTerms('alias', shrine.aliases),
    createTerm('oldProvince', shrine.oldProvince, shrine.oldProvinceReading),
    createTerm('prefecture', shrine.prefecture, PREFECTURE_READINGS[shrine.prefecture]),
    createTerm('municipality', shrine.municipality, shrine.municipalityReading),
    createTerm('region', findRegion(shrine.regionId)?.nameJa ?? ''),
    ...createNamedTerms(
      'region',
      TRAVEL_AREAS.filter((area) => area.prefectures.includes(shrine.prefecture)),
    ),
    ...createNamedTerms('deity', shrine.deities),
    ...createNamedTerms('mountain', mountains),
    ...innerShrines.map(({ nameJa, reading }) => createTerm('innerShrine', nameJa, reading)),
    ...(shrine.designation === 'new' ? [createTerm('designation', '新一の宮', 'しんいちのみや')] : []),
  ];
}

/** Maps each stem to all the stems of its deity, by joining the groups that have a stem in common. */
function mergeStemGroups(stemGroups: readonly string[][]): Map<string, string[]> {
  const groupsByStem = new Map<string, string[]>();
  for (const stems of stemGroups) {
    const mergedGroup = [...new Set(stems.flatMap((stem) => groupsByStem.get(stem) ?? stem))];
    for (const stem of mergedGroup) groupsByStem.set(stem, mergedGroup);
  }
  return groupsByStem;
}

function buildSearchIndex(): IndexEntry[] {
  const entries = SHRINES.map((shrine) => ({ shrine, terms: createShrineTerms(shrine) }));
  const deityTerms = entries.flatMap(({ terms }) => terms.filter((term) => term.field === 'deity'));
  const groupsByStem = mergeStemGroups([
    ...DEITY_SYNONYMS.map((names) => names.map(foldText)),
    ...deityTerms.map((term) => term.stems),
  ]);
  for (const term of deityTerms) term.synonyms = groupsByStem.get(term.stems[0] ?? '') ?? [];
  return entries.map(({ shrine, terms }) => ({
    shrine,
    terms,
    joinedText: terms.flatMap((term) => [...term.keys, ...term.synonyms, ...term.looseReadings]).join(' '),
  }));
}

let searchIndex: readonly IndexEntry[] | undefined;

/** The index is built on first use, so it adds nothing to the start of the app. */
export function getSearchIndex(): readonly IndexEntry[] {
  searchIndex ??= buildSearchIndex();
  return searchIndex;
}
