/** Screen size, safe-area insets and keyboard height, in points. */
export const PHONE_MODELS = {
  '375x667': { width: 375, height: 667, top: 20, bottom: 0, keyboardHeight: 260 },
  '393x852': { width: 393, height: 852, top: 59, bottom: 34, keyboardHeight: 336 },
  '430x932': { width: 430, height: 932, top: 59, bottom: 34, keyboardHeight: 346 },
};

export type PhoneModel = keyof typeof PHONE_MODELS;
