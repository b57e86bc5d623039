/**
 * Runs in the page: describes every enabled control that a finger can reach now.
 * A control that a sheet, a hidden screen or the edge of a scroll view covers is left out.
 */
function describeReachableControls() {
  const ROLES = [
    'button',
    'link',
    'radio',
    'slider',
    'switch',
    'tab',
    'checkbox',
  ];
  const selector = [
    'input',
    '[tabindex="0"]',
    ...ROLES.map(role => `[role="${role}"]`),
  ].join();
  return [...document.querySelectorAll(selector)].flatMap(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const center = { x: x + width / 2, y: y + height / 2 };
    const isReachable =
      width > 0 &&
      element.contains(document.elementFromPoint(center.x, center.y));
    if (!isReachable || element.ariaDisabled === 'true') {
      return [];
    }
    const isInput = element.tagName === 'INPUT';
    const role = element.role ?? (isInput ? 'textbox' : null);
    const label = element.ariaLabel ?? element.innerText;
    return [
      {
        role,
        label,
        testId: element.dataset.testid,
        isInput,
        center,
        width,
        height,
      },
    ];
  });
}

export function listReachableControls(page) {
  return page.evaluate(describeReachableControls);
}
