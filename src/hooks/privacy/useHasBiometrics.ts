import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/providers/RuntimeProvider';

export function useHasBiometrics(): boolean {
  const { biometrics } = useServices();
  return (
    useQuery({ queryKey: ['hasBiometrics'], queryFn: () => biometrics.isAvailable() }).data ?? false
  );
}
