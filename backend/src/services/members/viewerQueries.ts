/** Compiled queries whose SQL depends on the caller's app role. */
import type { Compilable } from 'kysely';

import { compileOnce, type Bind } from '../../db/compiledQueries.js';
import type { AppRole, Caller } from '../../policies/members.js';
import type { MemberContext } from '../context.js';
import type { ViewerContext } from './team.js';

type ViewerQuery<Input, Row> = (context: MemberContext, input: Input) => Promise<Row[]>;

export function compilePerAppRole<Input extends object, Row>(
  buildQuery: (context: ViewerContext, bind: Bind<Input>) => Compilable<Row>,
): ViewerQuery<Input, Row> {
  function compileFor(appRole: AppRole): ViewerQuery<Input, Row> {
    const executeQuery = compileOnce((db, bind: Bind<Input & { caller: Caller }>) => {
      const id = bind(({ caller }) => caller.id);
      const workspaceId = bind(({ caller }) => caller.workspaceId);
      return buildQuery({ db, caller: { id, workspaceId, appRole } }, bind);
    });
    return ({ db, caller }, input) => executeQuery(db, { caller, ...input });
  }

  const queries = {
    employee: compileFor('employee'),
    manager: compileFor('manager'),
    admin: compileFor('admin'),
  };
  return (context, input) => queries[context.caller.appRole](context, input);
}
