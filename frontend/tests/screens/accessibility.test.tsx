/** Audits every registered screen and every sheet, and tests what a screen reader is told. */
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Pressable, Text, TextInput, View, type PressableProps } from 'react-native';

import AppText from '../../src/components/common/AppText';
import { TABS } from '../../src/navigation/tabs';
import type { RootStackParamList } from '../../src/navigation/types';
import { listAccessibilityViolations } from '../support/accessibilityAudit';
import { verifyNewPhone } from '../support/accountFlows';
import { pressButton } from '../support/interactions';
import { listRouteNames, openRoute, waitUntilLoaded } from '../support/navigation';
import { createPopulatedWorkspace } from '../support/populatedWorkspace';
import { renderApp, setOnline, signInAs } from '../support/renderApp';
import { createSoleAdmin, generatePhone } from '../support/workspace';

type RouteName = keyof RootStackParamList;

/** The buttons that open a sheet, keyed by the component that renders it. */
type SheetButtons = Record<string, (string | RegExp)[]>;

const SOURCE_DIRECTORY = join(__dirname, '../../src');
const LOAD_FAILURE_PATTERN = /^(Could not load this|This needs a connection|It was deleted)/;

const ROUTE_SHEETS: [RouteName, SheetButtons][] = [
  [
    'TaskDetail',
    {
      CommentsSection: ['Write a comment'],
      DelegateSheet: ['Delegate'],
      NotDoneSheet: ['More actions', 'Mark as not done'],
      QueryCard: ['Answer query'],
      QuerySheet: ['Raise query'],
      SeriesSheet: [/Pause or stop repeating/],
      SubmitSheet: ['Submit'],
      TaskMenu: ['More actions'],
    },
  ],
  ['AllTasks', { PickerSheet: [/^Status:/] }],
  ['ChecklistTemplateEditor', { ChecklistItemSheet: ['First number'] }],
  ['MemberEditor', { RemoveMemberSheet: ['Remove from workspace'] }],
  ['MemberKpis', { CorrectValueButton: [/^Correct value/] }],
  ['PlaybookEditor', { LinkSheet: ['Link'] }],
  ['Profile', { NameSheet: [/^Change name/] }],
  ['SopEditor', { DraftStepSheet: [/^Edit step 1/] }],
  ['SopViewer', { SopMenu: ['More SOP actions'] }],
];
const REVIEWER_SHEETS: SheetButtons = { ReviewerActions: ['Return'] };
const SOLE_MEMBER_SHEETS: SheetButtons = { DeleteWorkspaceSheet: ['Leave workspace'] };

let workspace: Awaited<ReturnType<typeof createPopulatedWorkspace>>;

beforeAll(async () => {
  workspace = await createPopulatedWorkspace();
});

function auditView(name: string) {
  const loadFailures = screen.queryAllByText(LOAD_FAILURE_PATTERN).map(() => 'Data did not load');
  return [...loadFailures, ...listAccessibilityViolations()].map(
    (message) => `${name}: ${message}`,
  );
}

async function auditRegisteredRoutes() {
  const violations: string[] = [];
  for (const name of listRouteNames()) {
    await openRoute(name, workspace.routeParams[name as RouteName]);
    violations.push(...auditView(name));
  }
  return violations;
}

async function auditSheets(sheetButtons: SheetButtons) {
  const violations: string[] = [];
  for (const [name, buttonNames] of Object.entries(sheetButtons)) {
    for (const buttonName of buttonNames) await pressButton(buttonName);
    await screen.findByLabelText('Close');
    await waitUntilLoaded();
    violations.push(...auditView(name));
    await pressButton('Close');
  }
  return violations;
}

async function openAsAdmin(name: RouteName, params = workspace.routeParams[name]) {
  const app = await signInAs(workspace.admin);
  await screen.findByLabelText('Open menu');
  await openRoute(name, params);
  return app;
}

describe('the audit', () => {
  function SaveButton(props: PressableProps) {
    return <Pressable role="button" aria-label="Save" onPress={jest.fn()} {...props} />;
  }

  test.each([
    { expected: 'Control "Save" has no role', element: <SaveButton role={undefined} /> },
    { expected: 'Control "" has no label', element: <SaveButton aria-label={undefined} /> },
    { expected: 'Control "" has no label', element: <TextInput placeholder="Name" /> },
    { expected: 'Control "Save" has no state', element: <SaveButton role="checkbox" /> },
    {
      expected: 'Control "Save" has a size below 48',
      element: <SaveButton style={{ height: 44 }} />,
    },
    {
      expected: 'Control "Save" has an accessible ancestor',
      element: (
        <View accessible>
          <SaveButton />
        </View>
      ),
    },
    {
      expected: 'Control "Save" duplicates another control',
      element: [1, 2].map((key) => <SaveButton key={key} />),
    },
    {
      expected: 'Text "Due" has a fontSize below 12',
      element: <Text style={{ fontSize: 11 }}>Due</Text>,
    },
  ])('reports: $expected', ({ element, expected }) => {
    render(
      <View>
        <Text accessibilityRole="header">Title</Text>
        {element}
      </View>,
    );

    expect(listAccessibilityViolations()).toEqual([expected]);
  });

  test('reports a missing header', () => {
    render(<SaveButton />);

    expect(listAccessibilityViolations()).toEqual(['No view has the header role']);
  });
});

describe('screens pass the audit', () => {
  test('before sign-in', async () => {
    await renderApp();
    await screen.findByLabelText('Send code');

    expect(await auditRegisteredRoutes()).toEqual([]);
  });

  test('without a workspace', async () => {
    await renderApp();
    await verifyNewPhone(generatePhone());
    await screen.findByLabelText('Invite code');

    expect(await auditRegisteredRoutes()).toEqual([]);
  });

  test('as an Admin', async () => {
    await openAsAdmin('Admin');

    expect(await auditRegisteredRoutes()).toEqual([]);
  });

  test('in the bottom tabs', async () => {
    await openAsAdmin('Admin');
    const violations: string[] = [];

    for (const { name } of TABS) {
      await openRoute('Main', { screen: 'Tabs', params: { screen: name } });
      violations.push(...auditView(name));
    }

    expect(violations).toEqual([]);
  });
});

describe('sheets', () => {
  test('every component that renders one is audited', () => {
    const componentNames = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith('.tsx'))
      .filter((path) => /<Sheet\s/.test(readFileSync(join(SOURCE_DIRECTORY, path), 'utf8')))
      .map((path) => basename(path, '.tsx'));
    const auditedNames = [
      ...ROUTE_SHEETS.map(([, sheetButtons]) => sheetButtons),
      REVIEWER_SHEETS,
      SOLE_MEMBER_SHEETS,
    ].flatMap(Object.keys);

    expect(auditedNames.sort()).toEqual(componentNames.sort());
  });

  test.each(ROUTE_SHEETS)('of %s pass the audit', async (routeName, sheetButtons) => {
    await openAsAdmin(routeName);

    expect(await auditSheets(sheetButtons)).toEqual([]);
  });

  test('of a submitted task pass the audit', async () => {
    await openAsAdmin('TaskDetail', { taskId: workspace.submittedTaskId });

    expect(await auditSheets(REVIEWER_SHEETS)).toEqual([]);
  });

  test('of a sole member pass the audit', async () => {
    await signInAs(await createSoleAdmin());
    await screen.findByLabelText('Open menu');
    await openRoute('Profile');

    expect(await auditSheets(SOLE_MEMBER_SHEETS)).toEqual([]);
  });

  test('only the topmost layer is exposed to a screen reader', async () => {
    const listHeaders = () => screen.getAllByRole('header').map(({ props }) => props.children);
    await openAsAdmin('MemberEditor');
    const screenHeaders = listHeaders();

    await pressButton('Remove from workspace');
    await pressButton('Hand over to');
    expect(listHeaders()).toEqual(['Hand over to']);

    await pressButton('Close');
    expect(listHeaders()).toEqual(['Remove Eve Employee?']);

    await pressButton('Close');
    expect(listHeaders()).toEqual(screenHeaders);
  });
});

describe('announcements', () => {
  test('an invalid form announces its toast, and each error with its field', async () => {
    const { device } = await openAsAdmin('TaskEditor');

    await pressButton('Save task');
    await screen.findByText('Check the highlighted fields');

    expect(device.screenReader.announceMessage.mock.calls.flat().sort()).toEqual([
      'Check the highlighted fields',
      'Title: Enter a title of at least 3 characters.',
    ]);
  });

  test('a lost connection is announced once, by the focused screen', async () => {
    const app = await openAsAdmin('Admin');
    await pressButton('Members');
    await waitUntilLoaded();

    setOnline(app, false);

    expect(app.device.screenReader.announceMessage.mock.calls).toEqual([
      ['You are offline. Only saved items are shown.'],
    ]);
  });
});

test.each([
  { fontScale: 0.7, expected: 2 },
  { fontScale: 1, expected: 2 },
  { fontScale: 2, expected: 4 },
  { fontScale: 3.5, expected: 4 },
])('a limit of 2 lines is $expected at fontScale $fontScale', ({ fontScale, expected }) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValueOnce(fontScale);

  render(<AppText numberOfLines={2}>Forklift check</AppText>);

  expect(screen.getByText('Forklift check')).toHaveProp('numberOfLines', expected);
});
