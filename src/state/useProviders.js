import { useMemo } from 'react';
import { useModel } from './AppModelProvider';

/** The providers of the config in force, by id. */
export const useProviders = () => {
  const providers = useModel(({ config }) => config.providers);
  return useMemo(() => new Map(providers.map((provider) => [provider.id, provider])), [providers]);
};
