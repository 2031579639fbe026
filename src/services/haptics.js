import {NotificationFeedbackType, notificationAsync} from 'expo-haptics';

/** Marks a right answer or a finished task with true, a wrong answer with false. */
export function playResultHaptic(isSuccess) {
  const {Success, Error: Failure} = NotificationFeedbackType;
  notificationAsync(isSuccess ? Success : Failure);
}
