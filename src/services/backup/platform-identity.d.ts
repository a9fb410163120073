import type { Identity } from './identity';

/** Implemented by platform-identity.ios.tsx and platform-identity.android.tsx. */
export declare const platformIdentity: Identity;
