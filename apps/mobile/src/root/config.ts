export type ReleaseConfig = { apiUrl: string; productIds: { monthly: string; yearly: string } };

/** Reads the `EXPO_PUBLIC_*` variables, which Expo inlines when it bundles the app. */
export function readReleaseConfig(): ReleaseConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, got "${apiUrl}"`);
  }
  return {
    apiUrl,
    productIds: {
      monthly: process.env.EXPO_PUBLIC_MONTHLY_PRODUCT_ID || 'repless_pro_monthly',
      yearly: process.env.EXPO_PUBLIC_YEARLY_PRODUCT_ID || 'repless_pro_yearly',
    },
  };
}
