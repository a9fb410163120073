export type LatLng = { lat: number; lng: number };

export type NamedReading = { name: string; reading: string };

export type Region = {
  id: string;
  nameJa: string;
  order: number;
  tileRow: number;
  tileCol: number;
  tileRowSpan: number;
  tileColSpan: number;
};

export type Access = {
  transport?: string;
  parking?: string;
  approach?: string;
  /** Present where the shrine is unattended, seasonal, or gives its seal elsewhere. */
  sealGuidance?: string;
  verified: boolean;
  sourceIds: string[];
};

export type Social = { kind: 'web' | 'x' | 'instagram' | 'facebook' | 'youtube'; url: string };

export type Shrine = LatLng & {
  id: string;
  nameJa: string;
  reading: string;
  aliases: NamedReading[];
  oldProvince: string;
  oldProvinceReading: string;
  prefecture: string;
  municipality: string;
  municipalityReading: string;
  regionId: string;
  deities: NamedReading[];
  /** `new` marks a 新一の宮. */
  designation: 'historical' | 'new';
  note?: string;
  /** True where no road reaches the shrine, so its coordinates are not a driving destination. */
  isWalkInOnly?: boolean;
  access: Access;
  socials: Social[];
  sourceIds: string[];
};

export type Reachability = 'walkable' | 'hallOnlyBeyondForbidden' | 'noEntry' | 'unknown';

export type Claim = { text: string; certainty: 'established' | 'likely' | 'disputed' | 'tradition' };

/** `isApproximate` is true where no source gives coordinates and the parent shrine's are used. */
export type SourcedPosition = LatLng & { isApproximate: boolean };

export type DistantWorship = SourcedPosition & { name: string; note: string };

export type InnerShrine = SourcedPosition & {
  id: string;
  shrineId: string;
  nameJa: string;
  reading?: string;
  mountain?: NamedReading;
  /** The term that the sources use for the site, such as 奥宮, 元宮 or 神体山. */
  siteType: string;
  kind: 'okumiya' | 'okunoin';
  reachability: Reachability;
  /** True when the site is reached by a hike, so its coordinates are not a driving destination. */
  isMountainRoute: boolean;
  trailhead?: string;
  season?: string;
  timeRequired?: string;
  route?: string;
  cautions?: string;
  history: Claim[];
  distantWorship?: DistantWorship;
  sourceIds: string[];
};

export type Source = {
  id: string;
  title: string;
  publisher?: string;
  year?: string;
  url?: string;
  /** Who publishes it: the shrine, a public body, a transport operator, or anyone else. */
  kind: 'shrine' | 'public' | 'operator' | 'other';
};
