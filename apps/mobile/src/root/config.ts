import { z } from 'zod';

const configSchema = z.object({
  apiUrl: z.url({ protocol: /^https$/, error: 'EXPO_PUBLIC_API_URL must be an https:// address' }),
  productIds: z.object({
    monthly: z.string().min(1).default('repless_pro_monthly'),
    yearly: z.string().min(1).default('repless_pro_yearly'),
  }),
});

export type AppConfig = z.infer<typeof configSchema>;

/** Reads the `EXPO_PUBLIC_*` variables, which Expo inlines when it bundles the app. */
export function readReleaseConfig(): AppConfig {
  return configSchema.parse({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    productIds: {
      monthly: process.env.EXPO_PUBLIC_MONTHLY_PRODUCT_ID,
      yearly: process.env.EXPO_PUBLIC_YEARLY_PRODUCT_ID,
    },
  });
}
