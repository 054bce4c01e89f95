/** Runs in the page. Lists the visible controls that are too small for a thumb, or have no name. */
export function auditControls(): string[] {
  const minSize = 44;
  const selector =
    'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter(control => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .flatMap(control => {
      const {offsetWidth, offsetHeight} = control;
      const name = control.ariaLabel ?? control.innerText.replace(/[^\p{L}\p{N}]+/gu, ' ').trim();
      if (!name) {
        return [`A control has no name: ${control.outerHTML.slice(0, 120)}`];
      }
      return Math.min(offsetWidth, offsetHeight) < minSize
        ? [`"${name}" is ${offsetWidth} × ${offsetHeight} dp`]
        : [];
    });
}
