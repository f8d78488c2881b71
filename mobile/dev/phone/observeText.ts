const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';
const ICON_FONT_FAMILY = 'MaterialDesignIcons';

function measureText(root: HTMLElement): void {
  const elements = [...root.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach(element => element.removeAttribute('data-scaled-text'));
  const measurements = elements.map(element => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize, lineHeight };
  });
  for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
    if (fontFamily !== ICON_FONT_FAMILY) {
      element.style.setProperty('--font-size', fontSize);
      element.style.setProperty('--line-height', lineHeight);
      element.setAttribute('data-scaled-text', '');
    }
  }
}

/**
 * Marks the text in `root` for the stylesheet to scale as Dynamic Type does: font size and line
 * height, but neither spacing nor icons. Returns a function that stops marking new text.
 */
export function observeText(root: HTMLElement): () => void {
  const observer = new MutationObserver(() => measureText(root));
  observer.observe(root, { subtree: true, childList: true, attributeFilter: ['class'] });
  measureText(root);
  return () => observer.disconnect();
}
