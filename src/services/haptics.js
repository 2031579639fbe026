import {NotificationFeedbackType, notificationAsync} from 'expo-haptics';

/** Marks a right answer or a finished task with true, a wrong answer with false. */
export async function playResultHaptic(isSuccess) {
  const {Success, Error: Failure} = NotificationFeedbackType;
  try {
    await notificationAsync(isSuccess ? Success : Failure);
  } catch (error) {
    console.warn(`notificationAsync failed: ${error.message}`);
  }
}
