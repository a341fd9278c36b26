import {errorCodes} from '@react-native-documents/picker';

// The document picker rejects when the user cancels.
export async function resolveNullOnCancel(pickerResult) {
  try {
    return await pickerResult;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
