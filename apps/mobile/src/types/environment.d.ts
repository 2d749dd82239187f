/** The environment variables that Expo inlines into the bundle. */
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_MONTHLY_PRODUCT_ID?: string;
    EXPO_PUBLIC_YEARLY_PRODUCT_ID?: string;
  }
}
