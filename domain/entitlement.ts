import * as v from 'valibot';
import type { Instant } from './calendar';

export const EntitlementSchema = v.object({
  tier: v.picklist(['free', 'pro']),
  productId: v.optional(v.string()),
  expiresAt: v.optional(v.number()),
  lastVerified: v.number(),
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;
export type Tier = Entitlement['tier'];

export const tierAt = ({ tier, expiresAt }: Entitlement, now: Instant): Tier =>
  now < (expiresAt ?? Infinity) ? tier : 'free';

/** The free limit. Every path that makes or edits a plan asks here. */
export const allowsBreaks = (tier: Tier, count: number) =>
  tier === 'pro' || count <= 1;
