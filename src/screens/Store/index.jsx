export const StoreScreen = () => null;
