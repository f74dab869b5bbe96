/**
 * Runs in the page. Returns, for each of `texts`, its contrast ratio if that is below WCAG AA.
 * Disabled controls, fading views and text over an image are not measured.
 */
export function findContrastProblems(texts) {
  // A colour is [red, green, blue, alpha] from 0 to 1, with premultiplied alpha.
  const TRANSPARENT = [0, 0, 0, 0];
  const UNKNOWN = [NaN, NaN, NaN, 1];

  function parseColor(cssColor) {
    const [red, green, blue, alpha = 1] = cssColor.match(/[\d.]+/g).map(Number);
    return [...[red, green, blue].map((byte) => (byte / 255) * alpha), alpha];
  }

  function compositeColors(top, bottom) {
    if (top[3] === 1) return top;
    return top.map((value, index) => value + bottom[index] * (1 - top[3]));
  }

  function sampleGradient(gradient, box, point) {
    const angle =
      (parseFloat(gradient.match(/[\d.]+deg/) ?? 180) * Math.PI) / 180;
    const [directionX, directionY] = [Math.sin(angle), -Math.cos(angle)];
    const length =
      Math.abs(box.width * directionX) + Math.abs(box.height * directionY);
    const distance =
      (point.x - box.x - box.width / 2) * directionX +
      (point.y - box.y - box.height / 2) * directionY;
    const position = 0.5 + distance / length;
    const stops = [...gradient.matchAll(/(rgba?\(.+?\))(?: ([\d.]+)%)?/g)].map(
      ([, color, percent], index, matches) => ({
        color: parseColor(color),
        position: percent ? percent / 100 : index / (matches.length - 1),
      })
    );
    const start =
      stops.findLast((stop) => stop.position <= position) ?? stops[0];
    const end = stops.find((stop) => stop.position > position) ?? start;
    if (start === end) return start.color;
    const share = (position - start.position) / (end.position - start.position);
    return start.color.map(
      (value, index) => value + (end.color[index] - value) * share
    );
  }

  function sampleElement(element, point) {
    const box = element.getBoundingClientRect();
    const { backgroundColor, backgroundImage } = getComputedStyle(element);
    if (element.matches('img') || backgroundImage.startsWith('url'))
      return UNKNOWN;
    if (backgroundImage.startsWith('linear-gradient'))
      return sampleGradient(backgroundImage, box, point);
    return parseColor(backgroundColor);
  }

  function containsPoint(element, { x, y }) {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    return x > left && x < right && y > top && y < bottom;
  }

  /** Lists the parent of `element` and the earlier siblings that lie under `point`, topmost first. */
  function listLayersBelow(element, point) {
    // A text that is scrolled out of view passes behind its scroller's siblings.
    if (!containsPoint(element, point)) return [element.parentElement];
    const siblings = [...element.parentElement.children];
    const layers = siblings
      .slice(0, siblings.indexOf(element))
      .filter((sibling) => containsPoint(sibling, point))
      .flatMap((sibling) => [sibling, ...sibling.querySelectorAll('*')])
      .filter((layer) => containsPoint(layer, point));
    return [element.parentElement, ...layers].reverse();
  }

  /** Returns the colour on screen of a pixel of `text` that is painted in `ownColor`. */
  function resolveColor(text, ownColor, point) {
    let color = compositeColors(ownColor, sampleElement(text, point));
    for (let node = text; node !== document.body; node = node.parentElement) {
      const { opacity } = getComputedStyle(node);
      color = color.map((value) => value * opacity);
      if (color[3] === 1) continue;
      color = listLayersBelow(node, point)
        .map((layer) => sampleElement(layer, point))
        .reduce(compositeColors, color);
    }
    return color;
  }

  function getLuminance(color) {
    const [red, green, blue] = color.map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function isFading({ style, parentElement }) {
    return (
      (style.opacity || 1) < 1 || (parentElement && isFading(parentElement))
    );
  }

  return texts.map((text) => {
    if (text.closest('[aria-disabled="true"]') || isFading(text)) return;
    const range = document.createRange();
    range.selectNodeContents(text);
    const { x, y, width, height } = range.getBoundingClientRect();
    const point = { x: x + width / 2, y: y + height / 2 };
    const { color, fontSize, fontWeight } = getComputedStyle(text);
    const luminances = [parseColor(color), TRANSPARENT].map((ownColor) =>
      getLuminance(resolveColor(text, ownColor, point))
    );
    const ratio =
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    const isLarge = parseFloat(fontSize) >= (fontWeight >= 700 ? 18.66 : 24);
    if (ratio < (isLarge ? 3 : 4.5))
      return `has a contrast of ${ratio.toFixed(2)}`;
  });
}
