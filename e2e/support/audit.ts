/** Runs in the page. Lists the visible controls and texts that break an accessibility or layout rule. */
export function findScreenProblems() {
  const MIN_TARGET_SIZE = 43.5;
  const CONTROL_SELECTOR =
    'input, textarea, [tabindex="0"], [role="button"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"], [role="link"]';
  const UNFINISHED_TEXT_PATTERN =
    /{{|\bundefined\b|\bNaN\b|\[object|^[a-z]\w*[.:][\w.]*[A-Z]\w*$/;

  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const describe = (element) =>
    (element.getAttribute('aria-label') ?? element.textContent)
      .trim()
      .slice(0, 40);

  function isInHorizontalScroller(element) {
    return (
      element &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement))
    );
  }

  function findControlProblem(control) {
    const isInput = control.matches('input, textarea');
    // An input's whole box takes the tap.
    const { width, height } = (
      isInput ? control.parentElement : control
    ).getBoundingClientRect();
    if (!isInput && !control.getAttribute('role')) return 'has no role';
    if (!describe(control)) return 'has no label';
    return (
      Math.min(width, height) < MIN_TARGET_SIZE &&
      `is ${width.toFixed(0)} x ${height.toFixed(0)}`
    );
  }

  function findTextProblem(text) {
    if (UNFINISHED_TEXT_PATTERN.test(text.textContent))
      return 'is untranslated';
    const { left, right } = text.getBoundingClientRect();
    return (
      (left < 0 || right > innerWidth + 1) &&
      !isInHorizontalScroller(text) &&
      'leaves the screen'
    );
  }

  const listProblems = (selector, findProblem) =>
    [...document.querySelectorAll(selector)]
      .filter(isShown)
      .flatMap((element) => {
        const problem = findProblem(element);
        return problem ? `"${describe(element)}" ${problem}` : [];
      });
  return [
    ...new Set([
      ...listProblems(
        `:is(${CONTROL_SELECTOR}):not([type="file"], [role="presentation"], [role="none"])`,
        findControlProblem
      ),
      ...listProblems('[dir="auto"]:not(input, textarea)', findTextProblem),
    ]),
  ];
}
