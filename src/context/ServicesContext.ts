import type { Services } from '@/services/types';
import { createRequiredContext } from './required';

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesContext');
