import type {ComponentType, Ref} from 'react';
import type {Coordinates} from './system';

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Fires about every 300 ms for as long as a label stays in view. */
  onCodeRead(code: string): void;
  onError(): void;
}

export interface PhotoCameraHandle {
  /** Resolves the URI of a temporary JPEG file. */
  capturePhoto(): Promise<string>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
}

/** Views fill their parent. Mount one only with the camera permission, on a focused screen. */
export interface Camera {
  BarcodeCameraView: ComponentType<BarcodeCameraProps>;
  PhotoCameraView: ComponentType<PhotoCameraProps>;
}

export interface DocumentScanner {
  /** Resolves temporary image URIs, none after a cancellation. Rejects when unavailable. */
  scanPages(): Promise<string[]>;
}

export interface ImageResizer {
  /**
   * Resolves the URI of a temporary JPEG no larger than `maxSidePixels`, and
   * rejects for a corrupt image. The JPEG may carry an EXIF orientation.
   */
  resizeToJpeg(sourceUri: string, maxSidePixels: number): Promise<string>;
}

export interface MapMarker extends Coordinates {
  id: string;
  /** A selected marker is drawn above the markers that it overlaps. */
  isSelected: boolean;
  accessibilityLabel: string;
  /** The marker's view, drawn centered on its coordinates. */
  content: React.ReactElement;
}

export interface MapViewProps {
  /** The view fits its camera to these. */
  markers: MapMarker[];
  driverPosition: Coordinates | null;
  isDark: boolean;
  onMarkerPress(id: string): void;
  onLoad(): void;
  /** May fire repeatedly, also after `onLoad`, for single tiles. */
  onError(): void;
}

export interface Maps {
  /** False without an access token; `MapView` must then stay unmounted. */
  isConfigured: boolean;
  MapView: ComponentType<MapViewProps>;
}

export interface PdfViewProps {
  uri: string;
  onError(): void;
}

export interface Pdf {
  PdfView: ComponentType<PdfViewProps>;
  /** Resolves the bundled DejaVu Sans TrueType file. */
  readFont(weight: 'regular' | 'bold'): Promise<Uint8Array>;
}
