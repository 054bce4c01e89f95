import {errorCodes, isErrorWithCode} from '@react-native-documents/picker';

/** The picker rejects on cancellation, and on a second call while its dialog is open. */
export async function catchCancellation<Value>(dialog: Promise<Value>): Promise<Value | null> {
  try {
    return await dialog;
  } catch (error) {
    const isCancellation =
      isErrorWithCode(error) &&
      (error.code === errorCodes.OPERATION_CANCELED || error.code === errorCodes.IN_PROGRESS);
    if (isCancellation) {
      return null;
    }
    throw error;
  }
}
