import type { Route } from '../../http/route.ts';
import { candidateRoutes } from './candidate-routes.ts';
import { reviewRoutes } from './review-routes.ts';
import { tableRoutes } from './table-routes.ts';

export const applicationRoutes: Route[] = [...tableRoutes, ...reviewRoutes, ...candidateRoutes];
