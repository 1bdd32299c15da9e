/** Expo inlines the variable at build time. Without it the app still opens, and says that it has no server. */
export const BACKEND_URL = process.env.EXPO_PUBLIC_API_URL
