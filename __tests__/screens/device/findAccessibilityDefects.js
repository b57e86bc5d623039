import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const MIN_TARGET_SIZE = 44;
// The roles that the app may use. Android throws on a role that it does not know.
const NATIVE_ROLES = [
  'adjustable',
  'button',
  'header',
  'image',
  'link',
  'progressbar',
  'radio',
  'radiogroup',
  'search',
  'switch',
  'tab',
  'tablist',
  'toolbar',
];
// iOS and Android read these as integers.
const RANGE_PROPS = ['aria-valuemin', 'aria-valuemax', 'aria-valuenow'];

const isHostElement = element => typeof element.type === 'string';
const isTextInput = element => element.type === 'TextInput';
const isPressable = ({ props }) => Boolean(props.onClick && props.accessible);
const isControl = element =>
  isPressable(element) ||
  isTextInput(element) ||
  Boolean(element.props.onAccessibilityAction);

/** A screen reader reads the label, or else the text inside the element. */
function getAccessibleName(element) {
  return typeof element === 'string'
    ? element
    : element.props.accessibilityLabel ??
        element.children.map(getAccessibleName).join('');
}

/** Jest computes no layout, so the size must come from the style. A text input is as wide as its row allows. */
function isTargetTooSmall(element) {
  const {
    width = 0,
    height = 0,
    minWidth = 0,
    minHeight = 0,
  } = StyleSheet.flatten(element.props.style);
  const isTooNarrow = !(
    minWidth >= MIN_TARGET_SIZE || width >= MIN_TARGET_SIZE
  );
  const isTooShort = !(
    minHeight >= MIN_TARGET_SIZE || height >= MIN_TARGET_SIZE
  );
  return isTooShort || (isTooNarrow && !isTextInput(element));
}

function listDefects(element) {
  const { props } = element;
  const role = props.accessibilityRole;
  return [
    role && !NATIVE_ROLES.includes(role) && `unknown role "${role}"`,
    RANGE_PROPS.some(name => !Number.isInteger(props[name] ?? 0)) &&
      'non-integer value',
    isControl(element) && !role && !isTextInput(element) && 'no role',
    isControl(element) && !getAccessibleName(element) && 'no label',
    (isPressable(element) || isTextInput(element)) &&
      isTargetTooSmall(element) &&
      `target under ${MIN_TARGET_SIZE} pt`,
  ]
    .filter(Boolean)
    .map(defect => `${props.testID ?? getAccessibleName(element)}: ${defect}`);
}

/** Walks the rendered tree once, and describes each defect of a role, label, value or target. */
export function findAccessibilityDefects() {
  return screen.UNSAFE_root.findAll(isHostElement).flatMap(listDefects);
}
