import builtInFile from '../../config/regions.json';
import { androidPackageOf } from '../domain/operatorLinks';
import { readRegionConfig } from './regionConfigReader';

export const BUILT_IN_CONFIG = { ...readRegionConfig(builtInFile).config, fetchedAt: null };

/** The packages that the Android manifest names, and so the only ones that Android shows us. */
export const BUILT_IN_PACKAGES = BUILT_IN_CONFIG.providers.map(androidPackageOf).filter(Boolean);
