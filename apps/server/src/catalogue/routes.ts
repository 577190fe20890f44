import type { Routes } from '../http/serve';
import { backOfficeRoutes } from './backOffice/routes';

export const catalogueRoutes: Routes[] = [backOfficeRoutes];
