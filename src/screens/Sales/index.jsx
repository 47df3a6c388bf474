export const SalesScreen = () => null;
