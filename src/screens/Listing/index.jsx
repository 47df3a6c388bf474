export const ListingScreen = () => null;
