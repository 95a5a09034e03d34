import builtInFile from '../../../config/regions.json';
import { androidPackageOf } from '../../domain/operatorLinks';
import { readRegionConfig } from './regionConfigReader';

export const BUILT_IN_CONFIG = { ...readRegionConfig(builtInFile).config, fetchedAt: null };

/** The packages that the Android manifest names, and so the only ones that Android shows us. */
export const BUILT_IN_PACKAGES = BUILT_IN_CONFIG.providers.map(androidPackageOf).filter(Boolean);

/** A hosted copy is used unless its version is lower, as it is after an update of the app. */
export const chooseConfig = (hosted) =>
  hosted.version < BUILT_IN_CONFIG.version ? BUILT_IN_CONFIG : hosted;

/** About how many rows a feed has, if known. The built-in figure serves a hosted copy that has none. */
export const fleetSizeOf = ({ area, providers: [provider] }) => {
  const builtIn = BUILT_IN_CONFIG.providers.find(({ id }) => id === provider.id);
  return (provider.fleetSizes ?? builtIn?.fleetSizes)?.[area.id];
};
