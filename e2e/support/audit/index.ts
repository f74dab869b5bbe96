import {
  findBrokenWords,
  findOverflowProblems,
  findTruncations,
} from './clipping';
import { findContrastProblems } from './contrast';
import { findControlProblems } from './controls';

const CONTROL_SELECTOR =
  ':is(input, textarea, [tabindex="0"], [role="button"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"], [role="link"]):not([type="file"], [role="presentation"], [role="none"])';
const TEXT_SELECTOR =
  ':is([dir="auto"], [dir="auto"] span):not(input, textarea, :empty)';
const UNFINISHED_TEXT_PATTERN =
  /{{|\bundefined\b|\bNaN\b|\[object|^[a-z]\w*[.:][\w.]*[A-Z]\w*$/;
/** Email and web addresses have no space at which to wrap. */
const ADDRESS_PATTERN = /\S*(@|:\/\/)\S*/g;

/** Runs in the page. */
function listShownElements(selector) {
  return [...document.querySelectorAll(selector)].filter(
    (element) =>
      element.checkVisibility({ opacityProperty: true }) &&
      !element.closest('[aria-hidden="true"]')
  );
}

/** Runs in the page. */
function readLabels(elements) {
  return elements.map((element) =>
    (element.getAttribute('aria-label') ?? element.textContent).trim()
  );
}

/**
 * Runs each function of `checks` on the shown elements that match `selector`. Returns an object per
 * element, with its `label` and each check's result under the check's key.
 */
async function inspectElements(page, selector, checks) {
  const entries = Object.entries({ label: readLabels, ...checks });
  // One expression runs them all, so that the page cannot change between two checks.
  const columns = await page.evaluate(
    `[${entries.map(([, check]) => check)}].map((check) =>
      check((${listShownElements})(${JSON.stringify(selector)})))`
  );
  return columns[0].map((_label, row) =>
    Object.fromEntries(
      entries.map(([key], index) => [key, columns[index][row]])
    )
  );
}

/**
 * Lists the shown controls and texts that break an accessibility or layout rule. `messages` are the
 * app's own texts: what a keeper typed may end in an ellipsis or wrap anywhere.
 */
export async function findScreenProblems(page, messages) {
  const controls = await inspectElements(page, CONTROL_SELECTOR, {
    problem: findControlProblems,
  });
  const texts = await inspectElements(page, TEXT_SELECTOR, {
    contrastProblem: findContrastProblems,
    overflowProblem: findOverflowProblems,
    isTruncated: findTruncations,
    brokenWords: findBrokenWords,
  });

  function isAppWord(word, label) {
    const pattern = new RegExp(`(?<!\\p{L})${word}(?!\\p{L})`, 'iu');
    return (
      label.replace(ADDRESS_PATTERN, '').includes(word) &&
      (/^\d/.test(word) || messages.some((message) => pattern.test(message)))
    );
  }

  const listTextProblems = ({ label, ...text }) => [
    UNFINISHED_TEXT_PATTERN.test(label) && 'is untranslated',
    text.contrastProblem,
    text.overflowProblem,
    text.isTruncated && messages.includes(label) && 'is truncated',
    ...text.brokenWords
      .filter((word) => isAppWord(word, label))
      .map((word) => `breaks "${word}" across lines`),
  ];
  const describeProblems = ({ label }, problems) =>
    problems
      .filter(Boolean)
      .map((problem) => `"${label.slice(0, 40)}" ${problem}`);
  return [
    ...new Set([
      ...controls.flatMap((control) =>
        describeProblems(control, [control.problem])
      ),
      ...texts.flatMap((text) =>
        describeProblems(text, listTextProblems(text))
      ),
    ]),
  ];
}
