import type {Locator, Page} from 'playwright-core';

type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';

/** The first control that a screen reader would announce as `name`. */
export function findControl(page: Page, name: string | RegExp, role: ControlRole): Locator {
  return page.getByRole(role, {name, exact: true}).first();
}

export function pressControl(
  page: Page,
  name: string | RegExp,
  role: ControlRole = 'button',
): Promise<void> {
  return findControl(page, name, role).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return pressControl(page, name, 'tab');
}

export function enterText(page: Page, label: string | RegExp, text: string): Promise<void> {
  const options = {name: label, exact: true};
  return page.getByRole('textbox', options).or(page.getByRole('searchbox', options)).fill(text);
}

export function scrollToHeading(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('heading', {name}).evaluate(heading => heading.scrollIntoView());
}

/** Presses the button `name`, and answers the file picker that it opens. */
export async function pickFile(page: Page, name: string | RegExp, content: string): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(page, name)]);
  await chooser.setFiles({
    name: 'import.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  });
}
