import type { ImageSource } from 'expo-image';
import type { ComponentType } from 'react';
import type { Language } from '@/lib/api/types';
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

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  apiUrl: string;
  tokenStorage: TokenStorage;
  files: FileStorage;
  documents: Documents;
  photoPicker: PhotoPicker;
  notifications: NotificationService;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null on a phone that cannot show a map. */
  MapView: ComponentType<MapViewProps> | null;
  getPosition(): Promise<PositionResult>;
  openSettings(): Promise<void>;
  /** Opens the share sheet with a web address. */
  shareLink(url: string): Promise<void>;
  /** Stores a remote image in the disk cache. */
  prefetchImage(source: ImageSource): void;
  /** Calls `listener` when the phone joins or leaves a network; returns the unsubscriber. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): () => void;
  reportError(error: unknown): void;
}
