export function getElement(id: 'title' | 'message' | 'crates' | 'action'): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no element with id "${id}"`);
  }
  return element;
}

/** The headline is a live region, so screen readers announce each change. */
export function setHeadline(title: string, message: string): void {
  getElement('title').textContent = title;
  getElement('message').textContent = message;
}

/** One button serves every stage, so that it keeps the keyboard focus. */
export function setAction(
  label: string,
  variant: 'outline' | 'primary' | 'brand',
  onPress: () => void,
): void {
  const button = getElement('action');
  button.textContent = label;
  button.dataset.variant = variant;
  button.onclick = onPress;
}
