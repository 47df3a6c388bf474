/** Undefined in a build with no backend, where everything local still works. */
export const serverUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "");
