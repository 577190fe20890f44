import type { Routes } from '../http/serve';
import { signInRoutes } from './signInRoutes';

export const accountRoutes: Routes[] = [signInRoutes];
