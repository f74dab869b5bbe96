/** Runs in the page. Returns, for each of `controls`, what it lacks: a role, a label or 44 points. */
export function findControlProblems(controls) {
  const MIN_TARGET_SIZE = 43.5;

  return controls.map((control) => {
    const isInput = control.matches('input, textarea');
    // An input's whole box takes the tap.
    const { width, height } = (
      isInput ? control.parentElement : control
    ).getBoundingClientRect();
    if (!isInput && !control.getAttribute('role')) return 'has no role';
    if (!(control.getAttribute('aria-label') ?? control.textContent).trim())
      return 'has no label';
    if (Math.min(width, height) < MIN_TARGET_SIZE)
      return `is ${width.toFixed(0)} x ${height.toFixed(0)}`;
  });
}
