import {
  AGE_BANDS,
  MAX_DOG_NAME_LENGTH,
  ONSET_TIMINGS,
  RED_FLAGS,
  SIGNS,
  type DogProfile,
} from '@doorstep/core';
import { yupResolver } from '../../../vendor/yupResolver';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { array, boolean, object, string, type InferType } from 'yup';
import { durationInputSchema } from '../../ui';

// react-hook-form cannot hold `undefined`, so an empty optional value is `null`.
const profileFormSchema = object({
  name: string()
    .trim()
    .required('Please enter your dog’s name.')
    .max(
      MAX_DOG_NAME_LENGTH,
      `Please keep the name to ${MAX_DOG_NAME_LENGTH} characters.`,
    ),
  ageBand: string().oneOf(AGE_BANDS).required('Please choose an age.'),
  isRescue: boolean().required(),
  adoptedOn: string().nullable().defined(),
  symptoms: array(string().oneOf(SIGNS).required())
    .required()
    .min(1, 'Please choose at least one.'),
  onsetTiming: string()
    .oneOf(ONSET_TIMINGS)
    .required('Please choose the closest answer.'),
  baselineCalmSec: durationInputSchema.required(
    'Please enter a time. Zero is fine too.',
  ),
  redFlags: array(string().oneOf(RED_FLAGS).required()).required(),
});

export type ProfileValues = InferType<typeof profileFormSchema>;
export type ProfileForm = UseFormReturn<ProfileValues>;

export interface ProfileFieldProps {
  control: ProfileForm['control'];
}

export function useProfileForm(profile?: DogProfile): ProfileForm {
  return useForm<ProfileValues>({
    resolver: yupResolver(profileFormSchema, { stripUnknown: true }),
    mode: 'onChange',
    defaultValues: {
      name: '',
      isRescue: false,
      symptoms: [],
      redFlags: [],
      ...profile,
      adoptedOn: profile?.adoptedOn ?? null,
    },
  });
}

export function toDogProfile({
  adoptedOn,
  ...values
}: ProfileValues): DogProfile {
  return {
    ...values,
    adoptedOn: values.isRescue && adoptedOn ? adoptedOn : undefined,
  };
}
