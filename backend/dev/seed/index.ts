/** Fills an empty development database with a demo depot. */
import type { Dependencies } from '../../src/services/context.js';
import { addStarterPack } from '../../src/services/starterPacks/addStarterPack.js';
import { runTransaction } from '../../src/services/transaction.js';
import { seedAbsences } from './absences.js';
import { seedAssets } from './assets.js';
import { seedContent } from './content.js';
import {
  DEMO_ADMIN,
  DEMO_ADMIN_EMAIL,
  DEMO_ADMIN_PASSWORD,
  INVITED_DEMO_MEMBERS,
  type DemoMember,
} from './demoMembers.js';
import { seedKpis } from './kpis.js';
import { seedSeries } from './series.js';
import { seedTasks } from './tasks.js';
import { seedWorkspace } from './workspace.js';

/** One transaction, so that an interrupted start leaves the database empty for the next. */
export function seedDemoDepot(dependencies: Dependencies): Promise<void> {
  return runTransaction(dependencies, async (transaction) => {
    const account = await transaction.db
      .selectFrom('accounts')
      .select('id')
      .limit(1)
      .executeTakeFirst();
    if (account) return;

    const demo = await seedWorkspace(transaction);
    await seedAssets(demo);
    await seedContent(demo);
    await seedKpis(demo);
    // Adds what the steps above have not seeded with a history: templates and a playbook page.
    await addStarterPack(demo.getContext('dana'), 'depot');
    await seedSeries(demo);
    await seedTasks(demo);
    await seedAbsences(demo);
  });
}

function formatTestLogin({ appRole, phone, displayName }: DemoMember): string {
  return `  ${appRole}  ${phone}  ${displayName}`;
}

export function formatTestLogins(): string {
  return [
    'Test logins (codes and links are printed here):',
    `${formatTestLogin(DEMO_ADMIN)}  ${DEMO_ADMIN_EMAIL}  ${DEMO_ADMIN_PASSWORD}`,
    ...INVITED_DEMO_MEMBERS.map(formatTestLogin),
  ].join('\n');
}
