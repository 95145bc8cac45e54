/** Search across the workspace. */
import { defineRoute } from '../http/defineRoute.js';
import { searchQuerySchema, searchResultsSchema } from '../schemas/search.js';
import { searchWorkspace } from '../services/search/searchWorkspace.js';

export const searchRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/search',
      operationId: 'searchWorkspace',
      summary:
        'Search the tasks, comments, SOPs, playbook pages and assets that the caller may see',
      access: 'member',
      query: searchQuerySchema,
      response: searchResultsSchema,
    },
    (context, { query }) => searchWorkspace(context, query),
  ),
];
