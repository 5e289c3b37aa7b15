/** No feature sends a text message, so this interface has no adapter. */
export interface SmsService {
  /** `phoneNumber` is in E.164 format. */
  sendText(phoneNumber: string, text: string): Promise<void>;
}
