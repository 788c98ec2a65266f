import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import type { AppVersion } from '@/rules/schemas/device';
import { updateNeed } from '@/rules/version';

interface Update extends AppVersion {
  required: boolean;
}

/** The newer version, if there is one. Asked once a launch; a failed check finds none. */
export function useUpdate(): Update | undefined {
  const { platform, appVersion } = useServices();
  const { publicApi, publicQueries } = useSession();
  const { data } = useQuery(
    {
      queryKey: ['version'],
      queryFn: () => publicApi.version(platform),
      staleTime: Infinity,
    },
    publicQueries
  );

  const need = updateNeed(appVersion, data);
  return data && need !== 'none'
    ? { ...data, required: need === 'required' }
    : undefined;
}
