import type { ImageSource } from 'expo-image';
import type { ComponentType } from 'react';
import type { View } from 'react-native';
import type { Language, Schemas } from '@/lib/api/types';
import type { NotificationService } from './notifications';

export interface TokenStorage {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  remove(): Promise<void>;
}

/** Files under the app's document directory. Every `path` is relative to it. */
export interface FileStorage {
  readText(path: string): Promise<string | null>;
  /** Replaces the file so that a reader never sees partial content. */
  writeText(path: string, text: string): Promise<void>;
  copyFrom(sourceUri: string, path: string): Promise<void>;
  /** Returns the file as a value that `FormData` accepts. */
  readBlob(path: string): Promise<Blob | null>;
  getUri(path: string): Promise<string | null>;
  removeFile(path: string): Promise<void>;
  removeDirectory(path: string): Promise<void>;
}

/** An upright, resized JPEG in a temporary location. */
export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export type PhotoPickResult =
  | { status: 'picked'; photos: PickedPhoto[] }
  | { status: 'cancelled' | 'denied' | 'unreadable' };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  choosePhotos(maxCount: number): Promise<PhotoPickResult>;
  /** Returns the result of a pick during which Android ended the app. */
  recoverPhotos(): Promise<PhotoPickResult>;
}

export interface PickedDocument {
  name: string;
  content: Blob;
}

export interface ShareableFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface FileWriter {
  write(bytes: Uint8Array): void;
  close(): void;
  getUri(): string;
}

/** Files that come from, or go to, other apps. */
export interface Documents {
  /** Resolves to null if the keeper cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Creates a temporary file, which lasts until `removeExportFiles`. */
  createExportFile(name: string): FileWriter;
  removeExportFiles(): void;
  /** Opens the share sheet. */
  shareFile(file: ShareableFile): Promise<void>;
}

export type PositionResult =
  | { status: 'found'; lat: number; lng: number }
  | { status: 'denied' | 'unavailable' };

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface MapViewProps {
  center: Coordinates;
  /** The distance from `center` that is visible at first. */
  radiusKm: number;
  markers: readonly (Coordinates & { id: string; name: string })[];
  selectedId?: string;
  onSelect(markerId: string): void;
}

export interface DatePickerProps {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  maximumDate?: Date;
  language: Language;
  onChange(value: Date): void;
  /** Called by a picker that has buttons of its own, when it has finished. */
  onClose(): void;
}

export interface QrPreviewProps {
  /** Called for every frame in which a code is visible. */
  onScan(text: string): void;
}

export interface QrCamera {
  /** Fills its parent. */
  Preview: ComponentType<QrPreviewProps>;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
}

export interface Snapshots {
  /** Returns the URI of a temporary PNG file. */
  captureView(view: View): Promise<string>;
  saveToPhotos(uri: string): Promise<'saved' | 'denied'>;
}

export type PurchaseReceipt = Schemas['PurchaseReceipt'];

/** The phone's app store. */
export interface Billing {
  /** Returns the price as the store formats it. */
  getMonthlyPrice(): Promise<string>;
  /** Shows the store's payment sheet. Resolves to null if the keeper cancels. */
  purchase(accountId: string): Promise<PurchaseReceipt | null>;
  /** Returns the store account's current subscription, without any prompt. */
  findPurchase(): Promise<PurchaseReceipt | null>;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  apiUrl: string;
  tokenStorage: TokenStorage;
  files: FileStorage;
  documents: Documents;
  photoPicker: PhotoPicker;
  qrCamera: QrCamera;
  snapshots: Snapshots;
  /** Absent in a build that cannot sell Premium. */
  billing?: Billing;
  notifications: NotificationService;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null on a phone that cannot show a map. */
  MapView: ComponentType<MapViewProps> | null;
  /** Asks for the permission if the phone still allows it. */
  getPosition(): Promise<PositionResult>;
  hasLocationPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Opens the share sheet with a web address. */
  shareLink(url: string): Promise<void>;
  /** Opens the share sheet with plain text. */
  shareText(text: string): Promise<void>;
  /** Stores a remote image in the disk cache. */
  prefetchImage(source: ImageSource): void;
  /** Calls `listener` when the phone joins or leaves a network; returns the unsubscriber. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): () => void;
  reportError(error: unknown): void;
}
