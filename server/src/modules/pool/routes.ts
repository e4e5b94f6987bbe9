import { z } from 'zod';
import { CITIES, City } from '../../domain/city.ts';
import { api, type Route } from '../../http/route.ts';
import { candidateRoutes } from './candidate-routes.ts';
import { employerRoutes } from './employer-routes.ts';

export const poolRoutes: Route[] = [
  api.get(
    '/cities',
    { operationId: 'listCities', access: 'authenticated', response: z.array(City) },
    () => CITIES,
  ),
  ...candidateRoutes,
  ...employerRoutes,
];
