import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useBooth } from "../../state/booth";

/** The booth, followed only while this screen shows, so that a sale does not redraw a hidden list. */
export function useShownBooth() {
  const [booth, setBooth] = useState(useBooth.getState);
  useFocusEffect(
    useCallback(() => {
      setBooth(useBooth.getState());
      return useBooth.subscribe((next) => setBooth(next));
    }, []),
  );
  return booth;
}
