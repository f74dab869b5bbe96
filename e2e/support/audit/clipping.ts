/** Runs in the page. Returns, for each of `texts`, whether the screen's edge or a container cuts it. */
export function findOverflowProblems(texts) {
  const TOLERANCE = 2;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ];

  function exceedsContainer(text, { overflow, start, end }) {
    const textBox = text.getBoundingClientRect();
    let mustFit = true;
    for (let node = text; node !== document.body; node = node.parentElement) {
      const { position, transform } = getComputedStyle(node);
      const containerStyle = getComputedStyle(node.parentElement);
      if (position === 'fixed' || containerStyle[overflow] === 'auto')
        return false;
      // A positioned view may overhang its parent on purpose, unless the parent clips it.
      if (position === 'absolute' || transform !== 'none') mustFit = false;
      if (containerStyle.display === 'contents') continue;
      const box = node.parentElement.getBoundingClientRect();
      const overhang = Math.max(
        box[start] - textBox[start],
        textBox[end] - box[end]
      );
      const isClipping = containerStyle[overflow] === 'hidden';
      if (overhang > TOLERANCE && (mustFit || isClipping)) return true;
    }
    return false;
  }

  return texts.map(
    (text) =>
      AXES.some((axis) => exceedsContainer(text, axis)) &&
      'overflows its container'
  );
}

/** Runs in the page. Returns, for each of `texts`, whether it ends in an ellipsis. */
export function findTruncations(texts) {
  return texts.map((text) => {
    const { textOverflow, lineHeight } = getComputedStyle(text);
    return (
      textOverflow === 'ellipsis' &&
      (text.scrollWidth > text.clientWidth ||
        text.scrollHeight - text.clientHeight > parseFloat(lineHeight) / 2)
    );
  });
}

/** Runs in the page. Returns, for each of `texts`, the Latin words and numbers that a line break splits. */
export function findBrokenWords(texts) {
  const WORD_PATTERN = /\p{Script=Latin}{2,}|\d[\d.,:]*\d/gu;

  function spansLines(textNode, { 0: word, index }) {
    const range = document.createRange();
    const [firstBox, lastBox] = [index, index + word.length - 1].map(
      (offset) => {
        range.setStart(textNode, offset);
        range.setEnd(textNode, offset + 1);
        // After a soft hyphen, a character's first box is the hyphen on the line above.
        return [...range.getClientRects()].at(-1);
      }
    );
    return lastBox?.top - firstBox?.top > firstBox?.height / 2;
  }

  return texts.map((text) =>
    [...text.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .flatMap((textNode) =>
        [...textNode.data.matchAll(WORD_PATTERN)]
          .filter((match) => spansLines(textNode, match))
          .map(([word]) => word)
      )
  );
}
