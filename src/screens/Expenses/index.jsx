export const ExpensesScreen = () => null;
