import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
}

/** The subset of MMKV that the app uses. Each `set` is atomic and durable on return. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

export interface Connectivity {
  isOnline(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}

export type HapticPattern =
  'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface Haptics {
  playPattern(pattern: HapticPattern): void;
}

export interface WakeLock {
  /** Keeps the screen on until every caller has called the function that it received. */
  acquireLock(): () => void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** A modal picker. It opens on mount and calls exactly one of its callbacks. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
