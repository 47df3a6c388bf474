import { useFocusEffect } from "@react-navigation/native";
import { refreshFromServer } from "../services/sync";

const EVERY_MS = 10_000;

function refreshUntilBlur() {
  refreshFromServer();
  const timer = setInterval(refreshFromServer, EVERY_MS);
  return () => clearInterval(timer);
}

/** Fetches from the server when the screen opens, and on a timer while it shows. */
export const useReservationRefresh = () => useFocusEffect(refreshUntilBlur);
