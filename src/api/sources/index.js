import { garages } from './garages';
import { regionalBikes } from './regionalBikes';
import { scooters } from './scooters';
import { seoulBikes } from './seoulBikes';

export const SOURCES = [seoulBikes, regionalBikes, scooters, garages];

export const sourceFor = (sourceKey) => SOURCES.find(({ key }) => key === sourceKey);
