// Queries by role. A string name matches exactly; a RegExp matches a part.
import { screen } from '@testing-library/react-native';

const CONTROL_ROLE = /^(button|tab|radio|checkbox|switch)$/;

function readContent(node, isInsideText) {
  if (typeof node === 'string') return node;
  const { type, props, children } = node;
  if (props['aria-hidden']) return '';
  const label = typeof type === 'string' && (props['aria-label'] ?? props.accessibilityLabel);
  const isText = isInsideText || type === 'Text';
  return label || children.map((child) => readContent(child, isText)).join(isText ? '' : ' ');
}

/** Returns the full accessible name of each visible element of `role`: its label, or its content. */
export function listNames(role, options) {
  return screen
    .queryAllByRole(role, options)
    .map((element) => readContent(element, false).replace(/\s+/g, ' ').trim());
}

export function listControlNames(pattern) {
  return listNames(CONTROL_ROLE).filter((name) => pattern.test(name));
}

/** Returns the first control that contains a label or a text matching `name`. */
export function getControl(name) {
  return screen.getAllByRole(CONTROL_ROLE, { name })[0];
}

export function expectElement(role, fullName) {
  const expectedName = fullName instanceof RegExp ? expect.stringMatching(fullName) : fullName;
  expect(listNames(role)).toContainEqual(expectedName);
}

export function expectControl(fullName) {
  expectElement(CONTROL_ROLE, fullName);
}
