const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
];
const REQUIRED_STATES = {
  radio: 'aria-checked',
  switch: 'aria-checked',
  tab: 'aria-selected',
};
// Pressable makes every enabled control focusable, with or without a role.
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  '[tabindex="0"]',
  ...CONTROL_ROLES.map(role => `[role="${role}"]`),
].join(',');

// Runs in the page. Skips the date picker, which is the system's on a phone.
function describeControls(elements) {
  return elements
    .filter(
      element =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden="true"], .system-date-picker'),
    )
    .map(element => {
      const {width, height} = element.getBoundingClientRect();
      const isField = element.matches('input, textarea');
      return {
        role: element.getAttribute('role') ?? (isField ? 'textbox' : null),
        name: (element.getAttribute('aria-label') ?? element.innerText).trim(),
        attributeNames: element.getAttributeNames(),
        width: Math.round(width),
        height: Math.round(height),
      };
    });
}

function listControlProblems({role, name, attributeNames, width, height}) {
  const requiredState = REQUIRED_STATES[role];
  return [
    role === null && 'no role',
    name === '' && 'no label',
    requiredState &&
      !attributeNames.includes(requiredState) &&
      `no ${requiredState}`,
    Math.min(width, height) < MIN_TARGET_SIZE &&
      `target of ${width} × ${height}`,
  ]
    .filter(Boolean)
    .map(problem => `${role} "${name}": ${problem}`);
}

// Resolves to a description of each problem of the controls under #root.
export async function listProblems(page) {
  const controls = await page
    .locator('#root')
    .locator(CONTROL_SELECTOR)
    .evaluateAll(describeControls);
  if (controls.length === 0) {
    throw new Error(`No control to audit: selector=${CONTROL_SELECTOR}`);
  }
  return controls.flatMap(listControlProblems);
}
