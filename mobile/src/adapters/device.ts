import type { Coordinates } from '@wayside/core';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export type PositionResult =
  | { status: 'granted'; coordinates: Coordinates }
  | { status: 'denied' }
  /** Permission is granted, but location services are off or no fix arrived before the timeout. */
  | { status: 'unavailable' };

export interface LocationProvider {
  /** Requests permission if the user has not decided yet, then reads the position once. */
  requestPosition: () => Promise<PositionResult>;
}

export interface Connectivity {
  /**
   * Calls `listener` once it is known whether the API is reachable, and on each change. Returns
   * the function that unsubscribes.
   */
  addListener: (listener: (isOnline: boolean) => void) => () => void;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}

/** Each function rejects when no installed app can handle the request. */
export interface ExternalLinks {
  openUrl: (url: string) => Promise<void>;
  openDirections: (destination: Coordinates & { name: string }) => Promise<void>;
  openAppSettings: () => Promise<void>;
}

/** A modal picker that is open while it is mounted. */
export interface TimePickerProps {
  title: string;
  initialValue: Date;
  colorScheme: 'light' | 'dark';
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
