import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

// A device without a motor rejects, which is no reason to trouble the seller.
const ignore = () => {};

export const haptics = {
  tap: () => selectionAsync().catch(ignore),
  success: () => notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  failure: () => notificationAsync(NotificationFeedbackType.Error).catch(ignore),
};
