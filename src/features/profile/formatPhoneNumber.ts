/** Turns a Korean mobile number in E.164, such as +821012345678, into 010-1234-5678. */
export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(/^\+82(\d{2})(\d{3,4})(\d{4})$/, "0$1-$2-$3");
}
