import type { ComponentType, Ref } from 'react';

import type { Frame } from '@/core/scanning/live-view';

export interface CameraHandle {
  /** Takes a photo and returns its temporary address. */
  capture(): Promise<string>;
  /** A silent look at the live view, which leaves no file behind. */
  sample(): Promise<Frame>;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  torch: boolean;
  onReady(): void;
  /** The camera could not be started. */
  onError(): void;
}

export interface Camera {
  /** Asks the user, if the system still allows asking. */
  requestAccess(): Promise<boolean>;
  /** Never asks. */
  hasAccess(): Promise<boolean>;
  /** The live view. It fills its parent, which is 3:4. The camera is on for as long as this is mounted. */
  View: ComponentType<CameraProps>;
}

export interface PickedPhoto {
  uri: string;
  name: string;
}

/** The ways that a photo gets into the app. Each list is empty if the user cancels. */
export interface CaptureServices {
  camera: Camera;
  pickPhotos(): Promise<PickedPhoto[]>;
  /** What was picked after Android had closed the app behind the picker. It is handed over once. */
  recoverPickedPhotos(): Promise<PickedPhoto[]>;
  /** Opens the system's own scanner, which returns finished crops. Only iOS has one. */
  scanWithSystem?: () => Promise<PickedPhoto[]>;
}
