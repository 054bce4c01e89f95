// A fake of @react-native-documents/picker, with its documented error codes.
export const pick = jest.fn();
export const saveDocuments = jest.fn();
export const types = {allFiles: '*/*'};
export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
};

export function isErrorWithCode(error: object) {
  return 'code' in error;
}

export function buildPickerError(code: string) {
  return Object.assign(new Error(code), {code});
}
