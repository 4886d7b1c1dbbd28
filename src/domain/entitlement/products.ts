export const PRODUCT_TYPES = ['monthly', 'yearly', 'pass24h', 'pass10d'] as const;

export type ProductType = (typeof PRODUCT_TYPES)[number];
export type PassType = keyof typeof PASS_DURATIONS_MS;

/** The identifiers in App Store Connect and the Play Console. Each grants the entitlement "pro". */
export const PRODUCT_IDS: Record<ProductType, string> = {
  monthly: 'pro_monthly',
  yearly: 'pro_yearly',
  pass24h: 'pro_pass_24h',
  pass10d: 'pro_pass_10d',
};

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
export const PASS_DURATIONS_MS = { pass24h: DAY_MS, pass10d: 10 * DAY_MS };

export function isPass(type: ProductType): type is PassType {
  return type in PASS_DURATIONS_MS;
}

export function findProductType(productId: string): ProductType | undefined {
  return PRODUCT_TYPES.find(type => PRODUCT_IDS[type] === productId);
}
