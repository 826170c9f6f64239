import * as z from 'zod';
import { route } from './contract';

export const serviceRoutes = {
  health: route({
    method: 'GET',
    path: '/health',
    summary: 'Answers while the process is up, without the database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  ready: route({
    method: 'GET',
    path: '/ready',
    summary: 'Answers 200 while the database does, and 503 otherwise',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  about: route({
    method: 'GET',
    path: '/about',
    summary: 'Says whether this server is the demo, and whom to ask for help',
    access: 'public',
    response: z.object({ isDemo: z.boolean(), supportEmail: z.string().optional() }),
  }),
};
