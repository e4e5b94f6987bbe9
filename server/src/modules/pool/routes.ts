import { z } from 'zod';
import { CITIES, City } from '../../domain/city.ts';
import { api, type Route } from '../../http/route.ts';

export const poolRoutes: Route[] = [
  api.get(
    '/cities',
    { operationId: 'listCities', access: 'authenticated', response: z.array(City) },
    () => CITIES,
  ),
];
