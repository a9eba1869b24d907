import { assessSafety } from '@doorstep/core';
import type { MessageRoute, RouteOptions } from './types';

export function routeMessage(
  text: string,
  _options: RouteOptions = {},
): MessageRoute {
  const safety = assessSafety(text);
  const isUrgent = safety.isEmergency || safety.redFlags.length > 0;
  return {
    safety,
    questions: [
      {
        text,
        topic: isUrgent ? 'urgent-safety' : 'progress-summary',
        isConfident: isUrgent,
        nearestTopics: ['progress-summary', 'next-session', 'how-it-works'],
      },
    ],
  };
}
