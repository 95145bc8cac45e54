/** The environment variables that the app and its tooling read. Expo types any other as `any`. */
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?: string;
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID?: string;
    EXPO_PUBLIC_PRIVACY_POLICY_URL?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
    GOOGLE_SERVICES_FILE?: string;
    PATH?: string;
    PORT?: string;
  }
}
