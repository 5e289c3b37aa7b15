import type { ComponentType, Ref } from 'react';
import type { AuthPersistence } from '../api/firebase';

/** An image from the camera or the photo library, before compression. */
export interface SourcePhoto {
  uri: string;
}

/** An upright JPEG without metadata, at most 1,600 px wide. */
export interface CompressedPhoto {
  base64: string;
}

/** A rectangle whose edges are fractions, from 0 to 1, of a photo's width and height. */
export interface CropRegion {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface PhotoService {
  /** Resolves to an empty array if the user cancels. */
  pickPhotos(maxCount: number): Promise<SourcePhoto[]>;
  /** Opens the system's camera, which needs the camera permission. Resolves to null on cancel. */
  capturePhoto(): Promise<SourcePhoto | null>;
  compressPhoto(photo: SourcePhoto): Promise<CompressedPhoto>;
  /** A copy at thumbnail quality whose longer side is at most `maxSide` pixels. */
  shrinkPhoto(photo: CompressedPhoto, maxSide: number): Promise<CompressedPhoto>;
  /** Resolves to the size in pixels. */
  measurePhoto(photo: CompressedPhoto): Promise<{ width: number; height: number }>;
  cropPhoto(photo: CompressedPhoto, region: CropRegion): Promise<CompressedPhoto>;
}

export function toPhotoUri({ base64 }: CompressedPhoto): string {
  return `data:image/jpeg;base64,${base64}`;
}

export const MAX_PHOTO_WIDTH = 1600;
export const UNREADABLE_PHOTO_MESSAGE = 'Couldn’t open that photo. Try another one.';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface CameraHandle {
  takePhoto(): Promise<SourcePhoto>;
}

/** The preview fills its parent, and holds the camera while it is mounted. */
export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** While set, receives the digits of each EAN or UPC code in view, possibly many times a second. */
  onBarcode?: (digits: string) => void;
  onReady(capabilities: { hasTorch: boolean }): void;
  /** Called if the device has no camera or the capture session fails. */
  onError(error: Error): void;
}

export interface CameraService {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  Preview: ComponentType<CameraPreviewProps>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBase64(): Promise<string>;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface FileService {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
  /** Deletes the copies that `shareFile` left on the device. */
  deleteSharedFiles(): Promise<void>;
}

export type SocialProvider = 'apple' | 'google';

export interface SocialCredential {
  provider: SocialProvider;
  idToken: string;
  /** Apple only: the nonce whose SHA-256 hash is in `idToken`. */
  rawNonce?: string;
  /** Apple only: single-use code with which the sign-in can be revoked. */
  authorizationCode?: string;
}

export interface SocialButtonProps {
  provider: SocialProvider;
  onPress(): void;
}

export interface SocialSignInService {
  /** The providers that this device supports. */
  providers: SocialProvider[];
  /** The provider's own button, which its branding rules require. */
  Button: ComponentType<SocialButtonProps>;
  /** Resolves to null if the user cancels. */
  requestCredential(provider: SocialProvider): Promise<SocialCredential | null>;
}

/** Mounting the picker opens it. Dates are `YYYY-MM-DD` in the device's time zone. */
export interface DatePickerProps {
  label: string;
  value: string;
  maximumDate: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

export type HapticEffect = 'selection' | 'impact' | 'success';

/** After a fatal error, the process ends once the returned promise has settled. */
export type UnhandledErrorListener = (error: unknown, isFatal: boolean) => Promise<void>;

/** Everything that needs native code. An entry point passes one implementation to `App`. */
export interface Device {
  appVersion: string;
  camera: CameraService;
  photos: PhotoService;
  files: FileService;
  socialSignIn: SocialSignInService;
  /** Where Firebase Auth stores the refresh token. */
  authPersistence: AuthPersistence;
  /** Persistent storage for values too large for AsyncStorage. Keys match /^[\w-]+$/. */
  blobStore: KeyValueStore;
  DatePicker: ComponentType<DatePickerProps>;
  createUuid(): string;
  copyText(text: string): void;
  playHaptic(effect: HapticEffect): void;
  openSettings(): Promise<void>;
  /** Calls `listener` with the current state and on each change. Returns an unsubscribe function. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
  /** Calls `listener` for each uncaught exception and unhandled promise rejection. */
  watchUnhandledErrors(listener: UnhandledErrorListener): void;
}
