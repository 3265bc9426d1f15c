import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** Takes a photo and returns its temporary address. */
  capture(): Promise<string>;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  onReady(): void;
}

export interface Camera {
  requestAccess(): Promise<boolean>;
  /** The live view. It fills its parent, which is 3:4. */
  View: ComponentType<CameraProps>;
}

export interface PickedPhoto {
  uri: string;
  name: string;
}

/** The ways that a photo gets into the app. */
export interface CaptureServices {
  camera: Camera;
  /** Empty if the user cancels. */
  pickPhotos(): Promise<PickedPhoto[]>;
}
