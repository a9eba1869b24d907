import type { Dog } from '@doorstep/core';
import { createContext } from 'react';
import { useRequiredContext } from '../services/useRequiredContext';
import { useDogs, useUser } from './useRecords';

export const ActiveDogContext = createContext<Dog | null>(null);

/** Falls back to the oldest dog when the stored choice was deleted. */
export function useOptionalActiveDog(): Dog | undefined {
  const activeDogId = useUser()?.activeDogId;
  const dogs = useDogs();
  return dogs.find(dog => dog.id === activeDogId) ?? dogs[0];
}

/** For the tabs, which are rendered only while a dog exists. */
export function useActiveDog(): Dog {
  return useRequiredContext(ActiveDogContext, 'ActiveDogContext');
}
