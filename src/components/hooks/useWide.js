import { useWindowDimensions } from "react-native";
import { WIDE } from "../../theme";

/** Whether the window has room for two columns. Follows rotation and resizing. */
export const useWide = () => useWindowDimensions().width >= WIDE;
