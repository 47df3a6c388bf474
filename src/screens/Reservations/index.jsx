export const ReservationsScreen = () => null;
