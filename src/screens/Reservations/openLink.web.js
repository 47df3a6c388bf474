// expo-linking would load the page in place of the app.
export const openLink = (url) => window.open(url, "_blank", "noopener");
