import { useMutation } from '@tanstack/react-query';
import { TimeoutError } from '../api/withTimeout';
import { useAuthSession } from './useAuthSession';

interface SignInState {
  startSignIn(): void;
  isSigningIn: boolean;
  errorMessage: string | undefined;
}

function describeSignInError(error: Error): string {
  if (error instanceof TimeoutError) {
    return 'Signing in is taking too long. Check your connection and try again.';
  }
  if ('code' in error && error.code === 'auth/network-request-failed') {
    return 'We couldn’t connect. Check your connection and try again.';
  }
  return 'We couldn’t sign you in. Please try again.';
}

export function useSignIn(): SignInState {
  const { signIn } = useAuthSession();
  const { mutate, isPending, error } = useMutation({ mutationFn: signIn });
  return {
    startSignIn: () => mutate(),
    isSigningIn: isPending,
    errorMessage: error ? describeSignInError(error) : undefined,
  };
}
