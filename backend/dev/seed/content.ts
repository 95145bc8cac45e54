/** Seeds the demo's SOPs, job roles and playbook. */
import { createJobRole } from '../../src/services/jobRoles/writeJobRoles.js';
import { updateMember } from '../../src/services/members/updateMember.js';
import { createPlaybookPage } from '../../src/services/playbook/playbookPages.js';
import { getSop } from '../../src/services/sops/readSops.js';
import { acknowledgeSop } from '../../src/services/sops/sopAcknowledgements.js';
import { createSop, updateSop } from '../../src/services/sops/writeSops.js';
import { DEMO_JOB_ROLES } from './demoJobRoles.js';
import { DEMO_PLAYBOOK_PAGES } from './demoPlaybook.js';
import { DEMO_SOPS, type DemoSop } from './demoSops.js';
import { uploadDemoPhoto } from './photos.js';
import type { DemoWorkspace } from './workspace.js';

const CONTENT_AGE_HOURS = 390 * 24;
const REVISION_AGE_HOURS = 26;
const ACKNOWLEDGEMENT_AGE_HOURS = 22;

async function seedSop(demo: DemoWorkspace, { id, title, author, steps }: DemoSop): Promise<void> {
  const context = demo.getContext(author, CONTENT_AGE_HOURS);
  const stepInputs = [];
  for (const { text, photo } of steps) {
    stepInputs.push({ text, mediaKey: photo && (await uploadDemoPhoto(context, photo)) });
  }
  await createSop(context, { id, title, steps: stepInputs });
}

/** Changes one step and adds another. One of the three operators has confirmed it. */
async function reviseForkliftSop(demo: DemoWorkspace): Promise<void> {
  const context = demo.getContext('marcus', REVISION_AGE_HOURS);
  const sop = await getSop(context, DEMO_SOPS.forkliftCheck.id);
  const steps = [
    { text: 'Put on your vest and gloves. Check that the truck has no red tag.' },
    ...sop.steps.map((step) => ({
      ...step,
      text: step.text.replace('sound the horn', 'test the horn and the blue reversing light'),
    })),
  ];
  const { version } = await updateSop(context, sop.id, {
    baseVersion: sop.version,
    steps,
    requestAcknowledgement: true,
  });
  await acknowledgeSop(demo.getContext('aisha', ACKNOWLEDGEMENT_AGE_HOURS), sop.id, version);
}

export async function seedContent(demo: DemoWorkspace): Promise<void> {
  const context = demo.getContext('dana', CONTENT_AGE_HOURS);
  for (const sop of Object.values(DEMO_SOPS)) await seedSop(demo, sop);
  for (const { members, ...input } of DEMO_JOB_ROLES) {
    const { id: jobRoleId } = await createJobRole(context, input);
    for (const key of members) await updateMember(context, demo.getMemberId(key), { jobRoleId });
  }
  for (const page of DEMO_PLAYBOOK_PAGES) await createPlaybookPage(context, page);
  await reviseForkliftSop(demo);
}
