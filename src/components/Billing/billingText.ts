import { toLocalDate } from '@doorstep/core';
import { Platform } from 'react-native';
import { formatDate } from '../../format/dates';

const isAndroid = Platform.OS === 'android';

/** For the middle of a sentence. */
export const STORE_NAME = isAndroid ? 'Google Play' : 'the App Store';

export const RENEWAL_TERMS = `Your subscription is billed through ${STORE_NAME} and renews automatically unless you cancel there at least 24 hours before the term ends.`;

export const CANCELLATION_STEPS = isAndroid
  ? 'In Google Play, tap your profile picture, then Payments & subscriptions, Subscriptions and Doorstep.'
  : 'In your phone’s Settings, tap your name, then Subscriptions and Doorstep.';

export function formatPrice(price: number, currencyCode: string): string {
  return price.toLocaleString(undefined, {
    style: 'currency',
    currency: currencyCode,
  });
}

/** Joined with no-break spaces. */
export function formatExpiryDate(expiresAt: number): string {
  return formatDate(toLocalDate(expiresAt), 'withYear').replace(/ /g, '\u00A0');
}
