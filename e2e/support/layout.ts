/** Text that leaves the screen or its control, and controls too small for a thumb. */
export function layoutFaults(page) {
  return page.evaluate(() => {
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (element) =>
          element.checkVisibility() &&
          !element.closest('[aria-hidden=true], #panel'),
      );
    const CONTROLS =
      '[role=button], [role=checkbox], [role=radio], [role=switch]';
    const spills = shown('[dir=auto]').filter((words) => {
      const box = words.getBoundingClientRect();
      const room = (
        words.closest(CONTROLS) ?? document.body
      ).getBoundingClientRect();
      return box.left < room.left - 1 || box.right > room.right + 1;
    });
    const small = shown(CONTROLS).filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return Math.min(width, height) < 43.9;
    });
    return [
      ...spills.map((words) => `spills: ${words.textContent}`),
      ...small.map(
        (control) => `small: ${control.ariaLabel ?? control.textContent}`,
      ),
    ];
  });
}

/**
 * Doubles the text, as a phone's setting does. Chart labels, which a phone
 * enlarges only a little, stay as they are.
 */
export function doubleText(page) {
  return page.evaluate(() => {
    const rules = [...document.styleSheets].flatMap((sheet) => [
      ...sheet.cssRules,
    ]);
    const style = document.head.appendChild(document.createElement('style'));
    style.textContent = rules
      .filter(
        (rule) =>
          rule.selectorText?.startsWith('.r-') &&
          parseFloat(rule.style.fontSize) > 11,
      )
      .map(
        (rule) =>
          `${rule.selectorText}:not([role=img] *) { font-size: calc(2 * ${rule.style.fontSize}) }`,
      )
      .join('\n');
  });
}
