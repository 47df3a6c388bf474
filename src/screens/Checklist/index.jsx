export const ChecklistScreen = () => null;
