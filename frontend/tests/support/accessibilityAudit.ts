/** Checks the rendered views that a screen reader can reach against the app's accessibility rules. */
import { screen } from '@testing-library/react-native';
import { StyleSheet, type TextStyle } from 'react-native';

type HostNode = Exclude<ReturnType<typeof screen.toJSON>, unknown[] | null>;

interface ExposedNode extends HostNode {
  /** VoiceOver treats an accessible view as one element, and cannot focus its descendants. */
  hasAccessibleAncestor: boolean;
}

const MIN_FONT_SIZE = 12;
const MIN_TARGET_SIZE = 48;
const REQUIRED_STATES: Record<string, string> = {
  checkbox: 'checked',
  radio: 'checked',
  switch: 'checked',
  tab: 'selected',
};

function isHidden({ props }: HostNode) {
  return Boolean(props['aria-hidden'] ?? props.accessibilityElementsHidden);
}

function listExposedNodes(
  node: HostNode | string | null,
  hasAccessibleAncestor = false,
): ExposedNode[] {
  if (node === null || typeof node === 'string' || isHidden(node)) return [];
  const isGrouped = hasAccessibleAncestor || node.props.accessible === true;
  const descendants = (node.children ?? []).flatMap((child) => listExposedNodes(child, isGrouped));
  return [{ ...node, hasAccessibleAncestor }, ...descendants];
}

function isControl({ type, props }: HostNode) {
  const handler = props.onClick ?? props.onPress ?? props.onAccessibilityAction;
  return type === 'TextInput' || type === 'RCTSwitch' || handler !== undefined;
}

function getText(node: HostNode | string): string {
  if (typeof node === 'string') return node;
  return isHidden(node) ? '' : (node.children ?? []).map(getText).join('');
}

function getLabel(node: HostNode): string {
  return (node.props['aria-label'] ?? node.props.accessibilityLabel ?? getText(node)).trim();
}

function getRole({ type, props }: HostNode): string {
  return props.role ?? props.accessibilityRole ?? (type === 'TextInput' ? 'textbox' : 'none');
}

function getStyle({ props }: HostNode): TextStyle {
  return StyleSheet.flatten([props.style]);
}

function getSpokenText(node: HostNode) {
  const { accessibilityValue, accessibilityHint } = node.props;
  return [getLabel(node), accessibilityValue?.text, getRole(node), accessibilityHint].join();
}

function listControlViolations(control: ExposedNode, previousControls: ExposedNode[]) {
  const role = getRole(control);
  const label = getLabel(control);
  const requiredState = REQUIRED_STATES[role];
  const { width, height, minHeight } = getStyle(control);
  const rules = {
    'has no role': role === 'none',
    'has no label': label === '',
    'has no state':
      requiredState && control.props.accessibilityState?.[requiredState] === undefined,
    'has an accessible ancestor': control.hasAccessibleAncestor,
    'duplicates another control': previousControls
      .map(getSpokenText)
      .includes(getSpokenText(control)),
    [`has a size below ${MIN_TARGET_SIZE}`]: [width, height, minHeight].some(
      (size) => typeof size === 'number' && size < MIN_TARGET_SIZE,
    ),
  };
  return Object.entries(rules)
    .filter(([, isViolated]) => isViolated)
    .map(([message]) => `Control "${label}" ${message}`);
}

/** Jest computes no layout, so only sizes that a style declares are checked. */
export function listAccessibilityViolations() {
  const nodes = [screen.toJSON()].flat().flatMap((root) => listExposedNodes(root));
  const controls = nodes.filter(isControl);
  const smallTexts = nodes.filter((node) => (getStyle(node).fontSize ?? Infinity) < MIN_FONT_SIZE);
  return [
    ...controls.flatMap((control, index) =>
      listControlViolations(control, controls.slice(0, index)),
    ),
    ...smallTexts.map((node) => `Text "${getText(node)}" has a fontSize below ${MIN_FONT_SIZE}`),
    ...(nodes.some((node) => getRole(node) === 'header') ? [] : ['No view has the header role']),
  ];
}
