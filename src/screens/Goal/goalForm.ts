import type { Dog } from '@doorstep/core';
import { yupResolver } from '../../vendor/yupResolver';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { object, string, type InferType } from 'yup';
import { durationInputSchema } from '../../components/ui';

const MIN_GOAL_SEC = 60;

export const goalFormSchema = object({
  goalSec: durationInputSchema
    .required('Please choose or enter a time.')
    .min(MIN_GOAL_SEC, 'Please enter at least one minute.'),
  goalDate: string().nullable().defined(),
});

export type GoalValues = InferType<typeof goalFormSchema>;

export function useGoalForm(dog: Dog): UseFormReturn<GoalValues> {
  return useForm<GoalValues>({
    resolver: yupResolver(goalFormSchema),
    defaultValues: { goalSec: dog.goalSec, goalDate: dog.goalDate ?? null },
  });
}
