export const TipsScreen = () => null;
